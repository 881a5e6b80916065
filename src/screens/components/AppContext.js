import { createContext, useContext } from 'react'

/** `{ device, config, catalog }`: the same dependencies that the store's thunks receive. */
export const DependenciesContext = createContext(null)

/** The component's pane: `{ mode, width, height, isNarrow, isShort, hasReceiverPane }`. */
export const PaneContext = createContext(null)

export const useDevice = () => useContext(DependenciesContext).device

export const useConfig = () => useContext(DependenciesContext).config

/** The catalog holder. Its lists are empty until `selectCatalogStatus` is 'ready'. */
export const useCatalog = () => useContext(DependenciesContext).catalog

export const usePane = () => useContext(PaneContext)
