import { useIsFocused } from '@react-navigation/native'

import { usePane } from '../components'

import { Receiver, TabletopControls } from './components/receiverLayouts'

/** The stack's first route: the parts of the receiver that have no pane of their own. */
export default function ReceiverScreen() {
  const { mode, hasReceiverPane } = usePane()
  const isFocused = useIsFocused()

  if (hasReceiverPane) return null
  return mode === 'tabletop' ? <TabletopControls /> : <Receiver isVisible={isFocused} />
}
