import { EventEmitter } from 'node:events';

import { lasting } from './lasting';

type Status = 'active' | 'inactive' | 'background';

const screen = lasting('app-state', { status: 'active' as Status });
const events = new EventEmitter().setMaxListeners(0);

/** Stands in for React Native's AppState. */
export const AppState = {
  get currentState(): Status {
    return screen.status;
  },
  addEventListener(event: string, listener: (status: Status) => void): { remove(): void } {
    events.on(event, listener);
    return { remove: () => void events.off(event, listener) };
  },
};

export function setAppState(status: Status): void {
  screen.status = status;
  events.emit('change', status);
}

/** Emits the event that Android sends when its quick settings close. */
export function emitWindowFocus(): void {
  events.emit('focus');
}
