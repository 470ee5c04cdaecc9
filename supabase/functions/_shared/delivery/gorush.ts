import { z } from 'zod';

import { PUSH_CHANNELS, type PushPayload, type PushToken, SIREN_SOUND } from '../domain/push.ts';
import type { PhoneBook, PushSender } from './push-sender.ts';

export interface Gateway {
  url?: string;
  /** gorush has no authentication of its own: this is for the proxy before it. */
  secret?: string;
  iosTopic?: string;
}

const TIMEOUT_MS = 10_000;

// APNs's and FCM's words. A bad token is kept, since a gateway set to the wrong APNs environment says that of all.
const UNINSTALLED = /unregistered|not.?registered|entity was not found/i;
const BAD_TOKEN = /BadDeviceToken|not a valid FCM registration token/i;

const replySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string() })).nullish(),
});

function notification(phone: PushToken, id: string, payload: PushPayload, iosTopic?: string): object {
  const common = {
    notif_id: id,
    tokens: [phone.token],
    title: payload.title,
    message: payload.body,
    priority: 'high',
    // expo-notifications reads a notification's data from this key.
    data: { body: payload.data },
  };
  return phone.platform === 'ios'
    ? {
        ...common,
        platform: 1,
        topic: iosTopic,
        sound: payload.channel === 'sos' ? SIREN_SOUND : 'default',
        interruption_level: 'time-sensitive',
      }
    : {
        ...common,
        platform: 2,
        android: { priority: 'high', notification: { channel_id: PUSH_CHANNELS[payload.channel] } },
      };
}

async function post(
  url: string,
  secret: string | undefined,
  notifications: object[],
): Promise<z.infer<typeof replySchema>> {
  const response = await fetch(`${url.replace(/(\/api\/push)?\/*$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`it answered ${response.status}`);
  return replySchema.parse(JSON.parse(body));
}

/** Sends through a gorush gateway. A push is sent once the gateway has handed it on for one of the user's phones. */
export function gorushSender({ url, secret, iosTopic }: Gateway, book: PhoneBook): PushSender {
  return {
    register: (token) => book.add(token),

    async send(userId, payload) {
      if (!url) return 'unset';
      // The gateway's log masks tokens, so each phone gets an id to be found by.
      const phones = new Map(
        book.phonesOf(userId).map((phone, n) => [`${payload.data.notice_id}/${n}`, phone]),
      );
      if (phones.size === 0) return 'no_device';

      const notifications = [...phones].map(([id, phone]) => notification(phone, id, payload, iosTopic));
      const reply = await post(url, secret, notifications).catch((error: unknown) => {
        console.error(`The push gateway failed: ${String(error)}`);
      });
      if (!reply) return 'unreachable';

      // It answers 200 whatever happened, and leaves a platform that it has no keys for out of the count.
      const failures = reply.logs?.filter(({ type }) => type === 'failed-push') ?? [];
      const uninstalled = failures
        .filter(({ error }) => UNINSTALLED.test(error))
        .flatMap(({ notif_id = '' }) => phones.get(notif_id)?.token ?? []);
      if (uninstalled.length > 0) await book.remove(uninstalled);

      if (reply.counts > failures.length) return 'sent';
      const refused = uninstalled.length + failures.filter(({ error }) => BAD_TOKEN.test(error)).length;
      return refused === phones.size ? 'rejected' : 'unreachable';
    },
  };
}
