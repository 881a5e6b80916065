import { createContext } from 'react'

/** Whether the kit may load images from the network. The app sets it from the airplane switch. */
export const RemoteImagesAllowedContext = createContext(false)

/** `{ left, top, setOpenSheetCount }` of the enclosing KcSheetHost. */
export const SheetHostContext = createContext(null)

/** A function that receives the view of a KcTextField when it gains focus, and null on blur. */
export const FieldFocusContext = createContext(null)
