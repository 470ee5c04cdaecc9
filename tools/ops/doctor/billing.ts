import type { FunctionsCheckup } from '@domain/checkup';

import { type Finding, ok, problem, warning } from './finding';

export function judgeBilling(secret: FunctionsCheckup['billing'], adapter: string | null): Finding {
  if (secret === 'bad_secret') {
    return problem('BILLING_WEBHOOK_SECRET is not base64. Make one with `openssl rand -base64 32`.');
  }
  if (!adapter) return warning('With no BILLING_ADAPTER in .env, builds say that purchases are unavailable.');
  return secret === 'unset'
    ? problem('People would pay and get no plan. Set BILLING_WEBHOOK_SECRET with `supabase secrets set`.')
    : ok(`Builds use ${adapter}, and the webhook has its secret.`);
}
