import type { PushChannel, PushData, PushToken } from '@domain/push';

export interface NotificationAccess {
  /** `unsupported` is a browser, which gets no push. */
  level: 'unasked' | 'denied' | 'granted' | 'unsupported';
  /** False once only the phone's settings can allow them. */
  canAskAgain: boolean;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  channel: PushChannel;
  /** When it shows, in epoch milliseconds. */
  at: number;
}

/** Each `on…` returns the function that stops listening. */
export interface DeviceNotifications {
  access(): Promise<NotificationAccess>;
  ask(): Promise<NotificationAccess>;
  /** The APNs or FCM token. Rejects with no link to that service, or in a build without its keys. */
  token(): Promise<PushToken | null>;
  /** Also called by every `token()`, so a listener must not call that. */
  onToken(listener: (token: PushToken) => void): () => void;
  /** A push that arrives while the app is in front. */
  onReceived(listener: (push: PushData) => void): () => void;
  /** A tap on a push, including the one that started the app. */
  onTapped(listener: (push: PushData) => void): () => void;
  /** The pushes that lie in the notification centre. */
  presented(): Promise<PushData[]>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Withdraws a local notification, whether it has shown yet or not. */
  cancel(id: string): Promise<void>;
  /** Gives up the token and clears what shows or is scheduled. */
  forget(): Promise<void>;
}
