import { lasting } from './lasting';

interface NetInfoState {
  type: 'none' | 'wifi' | 'cellular';
  isConnected: boolean;
  isInternetReachable: boolean;
}

/** `carries` is whether requests get through. `reported` is what NetInfo believes. */
export const fakeLink = lasting('link', { carries: true, reported: 'cellular' as NetInfoState['type'] });
const listeners = new Set<(state: NetInfoState) => void>();

function state(): NetInfoState {
  const isConnected = fakeLink.reported !== 'none';
  return { type: fakeLink.reported, isConnected, isInternetReachable: isConnected };
}

export function setLink(type: NetInfoState['type']): void {
  Object.assign(fakeLink, { carries: type !== 'none', reported: type });
  for (const listener of [...listeners]) listener(state());
}

export default {
  configure: (): void => listeners.clear(),
  /** A new listener is told the present state, and then each change. */
  addEventListener(listener: (state: NetInfoState) => void): () => void {
    listeners.add(listener);
    listener(state());
    return () => void listeners.delete(listener);
  },
};
