import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../../tools/command-line';
import { localUrl, ports } from './ports';

export const SWEEP_SECRET = 'local-sweep-secret';
export const PUSH_GATEWAY_SECRET = 'local-push-gateway-secret';
export const BILLING_WEBHOOK_SECRET = btoa('local-billing-webhook-secret');

/** Points the functions at the local senders, in the file where the Supabase CLI looks for their secrets. */
export function writeFunctionSettings(host: string): void {
  const { smtp, senders, app } = ports();
  const settings = {
    SMTP_URL: `smtp://${host}:${smtp}`,
    MAIL_FROM: 'Vigiamar <alerts@example.org>',
    PUSH_GATEWAY_URL: `http://${host}:${senders}`,
    PUSH_GATEWAY_SECRET,
    PUSH_IOS_TOPIC: 'org.example.vigiamar',
    SWEEP_SECRET,
    BILLING_WEBHOOK_SECRET,
    APP_URL: localUrl(app),
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`);
  writeFileSync(
    join(PROJECT_ROOT, 'supabase/functions/.env'),
    `# Rewritten at each start of the local stack.\n${lines.join('')}`,
  );
}
