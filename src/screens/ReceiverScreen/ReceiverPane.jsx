import { usePane } from '../components'

import { Receiver, TabletopDisplay } from './components/receiverLayouts'

/** The permanent pane beside or above the screen stack. */
export function ReceiverPane() {
  const { mode } = usePane()
  return mode === 'tabletop' ? <TabletopDisplay /> : <Receiver isVisible />
}
