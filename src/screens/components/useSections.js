import { CommonActions, useNavigation } from '@react-navigation/native'
import { createContext, useCallback, useContext } from 'react'

/** The routes of the stack. The first is the receiver, and the second is the open section. */
export const StackRoutesContext = createContext([])

export const useOpenSectionName = () => useContext(StackRoutesContext)[1]?.name

/** Returns `openSection(name)`, which replaces the open section. Without a name it closes it. */
export function useOpenSection() {
  const navigation = useNavigation()

  return useCallback(
    (name) => {
      navigation.dispatch((state) => {
        const [receiverRoute, sectionRoute] = state.routes
        // Reusing the route of a section that is already open keeps its tab and scroll position.
        const nextSectionRoute = sectionRoute?.name === name ? sectionRoute : { name }
        const routes = name ? [receiverRoute, nextSectionRoute] : [receiverRoute]
        return CommonActions.reset({ index: routes.length - 1, routes })
      })
    },
    [navigation]
  )
}
