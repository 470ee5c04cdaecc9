import { lasting } from './lasting';

type Status = 'active' | 'inactive' | 'background';

const screen = lasting('app-state', { status: 'active' as Status });
const listeners = new Set<(status: Status) => void>();

/** Stands in for React Native's AppState. */
export const AppState = {
  get currentState(): Status {
    return screen.status;
  },
  addEventListener(event: string, listener: (status: Status) => void): { remove(): void } {
    if (event === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  },
};

export function setAppState(status: Status): void {
  screen.status = status;
  for (const listener of [...listeners]) listener(status);
}
