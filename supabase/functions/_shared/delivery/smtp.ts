import { Buffer } from 'node:buffer';

import nodemailer from 'nodemailer';

import type { FunctionsCheckup } from '../domain/checkup.ts';
import type { MailContent, Outcome } from './notice.ts';

export interface Mailer {
  /** `id` makes the Message-ID, so that a mailbox shows a message once however often it was tried. */
  send(id: string, address: string, content: MailContent): Promise<Outcome>;
  /** Connects and logs in, and sends nothing. */
  check(): Promise<FunctionsCheckup['mail']>;
  close(): void;
}

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

function outcomeOf({ code, command, response = '', responseCode }: SmtpError): Outcome {
  // The server's own words stay out of the log, since they quote the address.
  console.error(`Mail failed: ${[code, command, responseCode].filter(Boolean).join(' ')}`);
  // Anything but a reply about the recipient, a refused login or sender too, is for the operator to mend.
  if (command !== 'RCPT TO' || !responseCode) return 'unreachable';
  if (responseCode < 500) return 'deferred';
  // 5.7.x refuses us and not the address, as when the server will not relay.
  const noSuchMailbox = [501, 550, 551, 553].includes(responseCode) && !/^\d+[ -]5\.7\./.test(response);
  return noSuchMailbox ? 'rejected' : 'unreachable';
}

export function smtpMailer(url: string, from: string): Mailer {
  const domain = /@([\w.-]+)/.exec(from)?.[1] ?? 'vigiamar.invalid';
  const transport = nodemailer.createTransport({
    url,
    pool: true,
    maxConnections: 5,
    maxRequeues: 0,
    dnsTimeout: 10_000,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    send: (id, address, { attachments = [], ...content }) =>
      transport
        .sendMail({
          ...content,
          from,
          to: { name: '', address },
          messageId: `<${id}@${domain}>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
          attachments: attachments.map((file) => ({ ...file, content: Buffer.from(file.content) })),
        })
        .then((): Outcome => 'sent', outcomeOf),
    check: () =>
      transport.verify().then(
        () => 'ok' as const,
        ({ code }: SmtpError) => (code === 'EAUTH' ? 'login_refused' : 'unreachable'),
      ),
    close: () => transport.close(),
  };
}
