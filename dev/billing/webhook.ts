import { createHmac, randomUUID } from 'node:crypto';

import { callFunction } from '../stack/clients';
import { BILLING_WEBHOOK_SECRET } from '../stack/function-settings';

/** The headers of a Standard Webhooks message. */
export function signatureOf(
  body: string,
  { secret = BILLING_WEBHOOK_SECRET, at = Date.now() } = {},
): Record<string, string> {
  const [id, timestamp] = [randomUUID(), String(Math.floor(at / 1000))];
  const mac = createHmac('sha256', Buffer.from(secret, 'base64')).update(`${id}.${timestamp}.${body}`);
  return {
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${mac.digest('base64')}`,
  };
}

export function postBillingEvent(event: object): Promise<Response> {
  const body = JSON.stringify(event);
  return callFunction('billing', { body, headers: signatureOf(body) });
}
