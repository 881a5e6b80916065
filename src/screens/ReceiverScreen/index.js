export { default } from './ReceiverScreen'
export { ReceiverPane } from './ReceiverPane'
