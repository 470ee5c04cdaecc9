import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address. The outbox probes our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the phone gains a link or changes to another. A hint to try, never a reason not to. */
export function onReconnect(listener: () => void): () => void {
  let previous: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    const link = `${type} ${isConnected} ${isInternetReachable === true}`;
    const changed = previous !== undefined && link !== previous;
    previous = link;
    if (changed && isConnected !== false) listener();
  });
}

/** Calls back when the phone says that it has no link. A hint to check, since it can be wrong. */
export function onDisconnect(listener: () => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => isConnected === false && listener());
}
