import type { FunctionsCheckup } from '../domain/checkup.ts';
import { callAsService, serviceClient, setting } from '../http/index.ts';
import { type Gateway, gorushSender } from './gorush.ts';
import type { Outcome, Recipient } from './notice.ts';
import type { PushSender } from './push-sender.ts';
import type { Mailer } from './smtp.ts';

export function sendersSet(): { push_set: boolean; mail_set: boolean } {
  return {
    push_set: Boolean(setting('PUSH_GATEWAY_URL')),
    mail_set: Boolean(setting('SMTP_URL') && setting('MAIL_FROM')),
  };
}

export function pushGateway(): Gateway {
  return {
    url: setting('PUSH_GATEWAY_URL'),
    secret: setting('PUSH_GATEWAY_SECRET'),
    iosTopic: setting('PUSH_IOS_TOPIC'),
  };
}

/** The push sender that the settings name. A claim brings its recipients' phones along, which saves a query each. */
export function pushSender(recipients: Recipient[] = []): PushSender {
  return gorushSender(pushGateway(), {
    phonesOf: (userId) => recipients.find(({ user_id }) => user_id === userId)?.devices ?? [],
    add: (token) => callAsService('register_push_token', token),
    async remove(tokens) {
      const { error } = await serviceClient().from('push_tokens').delete().in('token', tokens);
      if (error) console.error(`Dead push tokens were kept: ${error.message}`);
    },
  });
}

function failingMailer(outcome: Outcome, cause: FunctionsCheckup['mail']): Mailer {
  return {
    send: () => Promise.resolve(outcome),
    check: () => Promise.resolve(cause),
    close: () => undefined,
  };
}

/** The mailer that the settings name. Its library loads only now, so that no SOS waits for it on a cold start. */
export async function openMailer(): Promise<Mailer> {
  const url = setting('SMTP_URL');
  const from = setting('MAIL_FROM');
  if (!url || !from) return failingMailer('unset', 'unset');
  if (!/^smtps?:/i.test(url) || !URL.canParse(url)) {
    console.error('Set SMTP_URL in the form smtps://user:password@host:465.');
    return failingMailer('unreachable', 'bad_url');
  }
  return (await import('./smtp.ts')).smtpMailer(url, from);
}
