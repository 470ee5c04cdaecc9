import { Webhook } from 'standardwebhooks';

import { Refused, setting } from './http/index.ts';

/** The checker of the billing webhook's signatures, or why there is none. */
export function billingWebhook(): Webhook | 'unset' | 'bad_secret' {
  const secret = setting('BILLING_WEBHOOK_SECRET');
  try {
    return secret ? new Webhook(secret) : 'unset';
  } catch {
    return 'bad_secret';
  }
}

/** Refuses a body that was not signed with the secret within five minutes, and any body if there is none. */
export function requireSignature({ headers }: Request, body: string): void {
  const webhook = billingWebhook();
  try {
    if (!(webhook instanceof Webhook)) throw new Error(`BILLING_WEBHOOK_SECRET: ${webhook}`);
    webhook.verify(body, Object.fromEntries(headers), { jsonParse: false });
  } catch (cause) {
    console.warn(`A billing event was refused. ${cause}`);
    throw new Refused(401, 'not_signed_in');
  }
}
