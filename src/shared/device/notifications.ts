import {
  PUSH_CHANNELS,
  type PushData,
  pushDataSchema,
  type PushToken,
  pushTokenSchema,
  SIREN_SOUND,
} from '@domain/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/shared/i18n';

import type { DeviceNotifications, NotificationAccess } from './notification-types';

Notifications.setNotificationHandler({
  // Android shows no banner for a silent one, and on a poor link the push may be all that arrives.
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android takes a notification's sound from its channel, and asks for permission only once one exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.sos, {
    name: i18n.t('alarm.channels.sos'),
    importance: Notifications.AndroidImportance.MAX,
    sound: SIREN_SOUND,
    // The alarm stream is heard with the ringer off.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: [0, 800, 200, 800, 200, 800],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.updates, {
    name: i18n.t('alarm.channels.updates'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android lets the user disable one channel while the app's permission stays granted. */
async function isSosChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNELS.sos);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function readAccess(): Promise<NotificationAccess> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'undetermined') return { level: 'unasked', canAskAgain };
  if (status !== 'granted') return { level: 'denied', canAskAgain };
  if (await isSosChannelBlocked()) return { level: 'denied', canAskAgain: false };
  return { level: 'granted', canAskAgain };
}

function toToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return pushTokenSchema.parse({ platform: type, token: data });
}

/** Empty for a notification that did not come from our server. */
function pushesIn(notification: Notifications.Notification): PushData[] {
  const { data } = pushDataSchema.safeParse(notification.request.content.data);
  return data ? [data] : [];
}

export const notifications: DeviceNotifications = {
  access: readAccess,

  async ask() {
    await createChannels();
    await Notifications.requestPermissionsAsync();
    return readAccess();
  },

  async token() {
    await createChannels();
    return toToken(await Notifications.getDevicePushTokenAsync());
  },

  onToken(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(toToken(token)));
    return () => subscription.remove();
  },

  onReceived(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      for (const push of pushesIn(notification)) listener(push);
    });
    return () => subscription.remove();
  },

  onTapped(listener) {
    const follow = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      for (const push of pushesIn(response.notification)) listener(push);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    follow(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  presented: async () => (await Notifications.getPresentedNotificationsAsync()).flatMap(pushesIn),

  async schedule({ id, title, body, channel, at }) {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: channel === 'sos' ? SIREN_SOUND : true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS refuses a time that has passed.
        seconds: Math.max(1, Math.round((at - Date.now()) / 1000)),
        channelId: PUSH_CHANNELS[channel],
      },
    });
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async forget() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
