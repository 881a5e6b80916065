import NetInfo from '@react-native-community/netinfo'

/**
 * @typedef {object} NetworkState
 * @property {boolean} isConnected
 * @property {string} type 'wifi', 'cellular', 'ethernet', 'none', or another interface type.
 *
 * @typedef {object} NetworkMonitor
 * @property {() => Promise<NetworkState>} getState
 * @property {(listener: (state: NetworkState) => void) => () => void} subscribe
 */

// isConnected is null while the platform has not answered; requests may proceed meanwhile.
const toNetworkState = ({ isConnected, type }) => ({ isConnected: isConnected !== false, type })

/** @returns {NetworkMonitor} */
export function createNetworkMonitor() {
  // The library's reachability check polls a third-party URL, also in airplane mode.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkState(state)))
  }
}
