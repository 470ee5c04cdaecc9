import type { DeviceNotifications, NotificationAccess } from './notification-types';

const unsupported = async (): Promise<NotificationAccess> => ({ level: 'unsupported', canAskAgain: false });
const neverCalled = () => (): void => undefined;

/** The gateway pushes to phones only. A browser learns of alerts by polling, while the page is open. */
export const notifications: DeviceNotifications = {
  access: unsupported,
  ask: unsupported,
  token: async () => null,
  onToken: neverCalled,
  onReceived: neverCalled,
  onTapped: neverCalled,
  presented: async () => [],
  schedule: async () => undefined,
  cancel: async () => undefined,
  forget: async () => undefined,
};
