const device = globalThis as { fakeDeviceState?: Record<string, object> };

/** State that belongs to the phone, not to the app, and so outlives `jest.resetModules()`. */
export function lasting<State extends object>(name: string, initial: State): State {
  device.fakeDeviceState ??= {};
  return (device.fakeDeviceState[name] ??= initial) as State;
}

/** Modules loaded from here on find a phone fresh from the box. */
export function forgetDevice(): void {
  device.fakeDeviceState = {};
}
