import { EventEmitter } from 'node:events';

import type { NotificationChannelInput, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Status = 'undetermined' | 'denied' | 'granted';
interface Notification {
  request: { content: { data: unknown } };
}

export const AndroidImportance = { NONE: 2, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

const events = new EventEmitter();

export const fakeNotifications = {
  status: 'granted' as Status,
  /** What the user says to the system's question. */
  answer: 'granted' as Status,
  /** Null is a build without the platform's push keys. */
  token: 'device-token' as string | null,
  channels: new Map<string, NotificationChannelInput>(),
  /** Ids of the channels that the user has disabled in Android's settings. */
  blockedChannels: [] as string[],
  scheduled: new Map<string | undefined, NotificationRequestInput>(),
  presented: [] as Notification[],
  lastResponse: null as { notification: Notification } | null,

  receive(data: unknown): void {
    const notification = { request: { content: { data } } };
    fakeNotifications.presented.push(notification);
    events.emit('received', notification);
  },
  /** Before the app is mounted, this is the tap that starts it. */
  tap(data: unknown): void {
    fakeNotifications.lastResponse = { notification: { request: { content: { data } } } };
    events.emit('response', fakeNotifications.lastResponse);
  },
  changeToken(token: string): void {
    fakeNotifications.token = token;
    events.emit('token', { type: Platform.OS, data: token });
  },
  reset(): void {
    Object.assign(fakeNotifications, {
      status: 'granted',
      answer: 'granted',
      token: 'device-token',
      channels: new Map(),
      blockedChannels: [],
      scheduled: new Map(),
      presented: [],
      lastResponse: null,
    });
  },
};

const listenTo = (event: string) => (listener: (value: unknown) => void) => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};
export const addPushTokenListener = listenTo('token');
export const addNotificationReceivedListener = listenTo('received');
export const addNotificationResponseReceivedListener = listenTo('response');

export async function getPermissionsAsync(): Promise<object> {
  const { status } = fakeNotifications;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync(): Promise<object> {
  // Android 13 shows its question only once the app has a channel.
  const asks = Platform.OS !== 'android' || fakeNotifications.channels.size > 0;
  if (asks && fakeNotifications.status === 'undetermined')
    fakeNotifications.status = fakeNotifications.answer;
  return getPermissionsAsync();
}

/** Like the native modules, it also tells the token's listeners. */
export async function getDevicePushTokenAsync(): Promise<object> {
  const { token } = fakeNotifications;
  if (token === null) throw new Error('Fetching the token failed');
  fakeNotifications.changeToken(token);
  return { type: Platform.OS, data: token };
}

export async function unregisterForNotificationsAsync(): Promise<void> {
  fakeNotifications.token &&= `${fakeNotifications.token}-renewed`;
}

export async function setNotificationChannelAsync(
  id: string,
  input: NotificationChannelInput,
): Promise<void> {
  fakeNotifications.channels.set(id, input);
}

export async function getNotificationChannelAsync(id: string): Promise<NotificationChannelInput | null> {
  if (fakeNotifications.blockedChannels.includes(id)) return { name: id, importance: AndroidImportance.NONE };
  return fakeNotifications.channels.get(id) ?? null;
}

export async function scheduleNotificationAsync(request: NotificationRequestInput): Promise<void> {
  fakeNotifications.scheduled.set(request.identifier, request);
}

export async function cancelScheduledNotificationAsync(id: string): Promise<void> {
  fakeNotifications.scheduled.delete(id);
}

export async function cancelAllScheduledNotificationsAsync(): Promise<void> {
  fakeNotifications.scheduled.clear();
}

export async function dismissAllNotificationsAsync(): Promise<void> {
  fakeNotifications.presented = [];
}

export function clearLastNotificationResponse(): void {
  fakeNotifications.lastResponse = null;
}

export const getLastNotificationResponse = (): object | null => fakeNotifications.lastResponse;
export const getPresentedNotificationsAsync = async (): Promise<object[]> => fakeNotifications.presented;
export const dismissNotificationAsync = async (): Promise<void> => undefined;
export const setNotificationHandler = (): void => undefined;
