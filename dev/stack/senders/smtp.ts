import type { Server } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import type { Channel } from './channel';

function smtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** A real SMTP server that keeps each message's source and relays nothing. */
export function createSmtpServer(mail: Channel<string>): Server {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(mail.has('down') ? smtpError(421, 'Service not available') : null),
    onRcptTo({ address }, _session, done) {
      if (mail.has('refuse', address)) done(smtpError(550, 'No such mailbox'));
      else done(mail.has('down', address) ? smtpError(451, 'Try again later') : null);
    },
    onData(stream, { envelope }, done) {
      text(stream)
        .then((source) => Promise.all(envelope.rcptTo.map(({ address }) => mail.accept(address, source))))
        .then(() => done(), done);
    },
  });
  smtp.on('error', ({ code, message }: NodeJS.ErrnoException) => {
    // A restart of the functions drops their connections, and `listen` reports a port that is taken.
    if (!['ECONNRESET', 'EPIPE', 'EADDRINUSE'].includes(code ?? '')) console.error(`SMTP: ${message}`);
  });
  return smtp.server;
}
