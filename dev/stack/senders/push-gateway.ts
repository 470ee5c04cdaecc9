import { z } from 'zod';

import { PUSH_GATEWAY_SECRET } from '../function-settings';
import type { Channel } from './channel';

/** gorush's default `core.max_notification`. */
const MAX_NOTIFICATIONS = 100;

const notificationSchema = z.looseObject({
  notif_id: z.string().optional(),
  platform: z.literal([1, 2]),
  tokens: z.array(z.string().min(1)).min(1),
  title: z.string().optional(),
  message: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATIONS) });

export type PushNotification = z.infer<typeof notificationSchema>;

export interface JsonReply {
  status: number;
  body: unknown;
}

function failure(code: number, message: string): JsonReply {
  return { status: code, body: { code, message } };
}

/** Answers `POST /api/push` as gorush does in sync mode behind an authenticating proxy. */
export async function answerPush(
  pushes: Channel<PushNotification>,
  authorization: string | undefined,
  body: unknown,
): Promise<JsonReply> {
  if (authorization !== `Bearer ${PUSH_GATEWAY_SECRET}`) return failure(401, 'Unauthorized');
  if (pushes.has('down')) return failure(503, 'Service Unavailable');
  const request = requestSchema.safeParse(body);
  if (!request.success) return failure(400, z.prettifyError(request.error));

  const sends = request.data.notifications.flatMap((push) => push.tokens.map((token) => ({ push, token })));
  if (sends.some(({ token }) => pushes.has('down', token))) return failure(503, 'Service Unavailable');

  const refused = sends.filter(({ token }) => pushes.has('refuse', token));
  const taken = sends.filter((send) => !refused.includes(send));
  await Promise.all(taken.map(({ push, token }) => pushes.accept(token, push)));

  // A refused token still gets 200 and "ok": only the log tells.
  const logs = refused.map(({ push, token }) => ({
    notif_id: push.notif_id,
    type: 'failed-push',
    platform: push.platform === 1 ? 'ios' : 'android',
    token,
    message: push.message,
    error: 'BadDeviceToken',
  }));
  const topics = request.data.notifications.filter(({ topic }) => topic).length;
  return { status: 200, body: { success: 'ok', counts: sends.length + topics, logs } };
}
