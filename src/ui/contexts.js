import { createContext } from 'react'

/** Whether the kit may load images from the network. The app sets it from the airplane switch. */
export const RemoteImagesAllowedContext = createContext(false)

/** `{ left, top }` of the area in which sheets and notices appear, which keeps them off a hinge. */
export const OverlayOriginContext = createContext({ left: 0, top: 0 })
