import { z } from 'zod';

import type { FunctionsCheckup } from '../domain/checkup.ts';
import { PUSH_CHANNELS, type PushPayload, type PushToken, SIREN_SOUND } from '../domain/push.ts';
import type { PhoneBook, PushSender } from './push-sender.ts';

export interface Gateway {
  url?: string;
  /** gorush has no authentication of its own: this is for the proxy before it. */
  secret?: string;
  iosTopic?: string;
}

type PhoneOutcome = 'sent' | 'unreachable' | 'rejected' | 'uninstalled';

const TIMEOUT_MS = 10_000;

// APNs's and FCM's words. A bad token is kept, since a gateway set to the wrong APNs environment says that of all.
const UNINSTALLED = /unregistered|not.?registered|entity was not found/i;
const BAD_TOKEN = /BadDeviceToken|not a valid FCM registration token/i;

const replySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

function notification(phone: PushToken, payload: PushPayload, iosTopic?: string): object {
  const common = {
    notif_id: payload.data.notice_id,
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

/** Posts to the gateway's one route, whether or not its address already ends in it. */
async function postToGateway(
  { url = '', secret }: Gateway,
  notifications: object[],
): Promise<{ status: number; body: string }> {
  const response = await fetch(`${url.replace(/(\/api\/push)?\/*$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(secret && { Authorization: `Bearer ${secret}` }) },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return { status: response.status, body: await response.text() };
}

/** A request a phone, since the reply's count includes iOS topics and cannot say how many phones were reached. */
async function pushToPhone(gateway: Gateway, phone: PushToken, payload: PushPayload): Promise<PhoneOutcome> {
  try {
    const { status, body } = await postToGateway(gateway, [notification(phone, payload, gateway.iosTopic)]);
    if (status !== 200) throw new Error(`it answered ${status}`);

    // It answers 200 whatever happened, and leaves a platform that it has no keys for out of the count.
    const { counts, logs } = replySchema.parse(JSON.parse(body));
    if (counts === 0) throw new Error(`it has ${phone.platform} turned off`);
    const failure = logs?.find(({ type }) => type === 'failed-push');
    if (!failure) return 'sent';
    if (UNINSTALLED.test(failure.error)) return 'uninstalled';
    if (BAD_TOKEN.test(failure.error)) return 'rejected';
    throw new Error(failure.error);
  } catch (error) {
    console.error(`The push gateway failed: ${String(error)}`);
    return 'unreachable';
  }
}

/** Sends through a gorush gateway. A push is sent once the gateway has handed it on for one of the user's phones. */
export function gorushSender(gateway: Gateway, book: PhoneBook): PushSender {
  return {
    register: (token) => book.add(token),

    async send(userId, payload) {
      if (!gateway.url) return 'unset';
      const phones = book.phonesOf(userId);
      if (phones.length === 0) return 'no_device';

      const outcomes = await Promise.all(phones.map((phone) => pushToPhone(gateway, phone, payload)));
      const uninstalled = phones.filter((_phone, n) => outcomes[n] === 'uninstalled');
      if (uninstalled.length > 0) await book.remove(uninstalled.map(({ token }) => token));

      if (outcomes.includes('sent')) return 'sent';
      return outcomes.includes('unreachable') ? 'unreachable' : 'rejected';
    },
  };
}

/** Sends nothing: gorush answers an empty list with a 400 of its own, which shows that the request reached it. */
export async function checkGateway(gateway: Gateway): Promise<FunctionsCheckup['push']> {
  if (!gateway.url) return 'unset';
  try {
    const { status, body } = await postToGateway(gateway, []);
    if (status === 401 || status === 403) return 'secret_refused';
    if (status >= 500) return 'unreachable';
    if (!/"code":\s*400/.test(body)) return 'not_gorush';
    const withoutSecret = await postToGateway({ url: gateway.url }, []);
    return withoutSecret.status === status ? 'unprotected' : 'ok';
  } catch {
    return 'unreachable';
  }
}
