import NetInfo from '@react-native-community/netinfo';

// Left on, the library probes a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the connection now, and whenever it drops, returns or changes kind. */
export function watchNetwork(listener) {
  let last;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    // Android also reports each change in signal strength.
    const connection = `${type} ${isConnected}`;
    if (connection !== last) {
      last = connection;
      // An unknown state (null) is worth a try.
      listener(isConnected !== false);
    }
  });
}
