// The senders live in the process that started the stack. Any other process reaches them through these.
import { randomUUID } from 'node:crypto';

import type { ParsedMail } from 'mailparser';

import { localUrl, ports } from '../ports';
import { until } from '../until';
import type { Captured, ChannelName, SenderFault } from './channel';
import type { PushNotification } from './push-gateway';

type Receipt = Omit<Captured<unknown>, 'message'>;
export type Mail = ParsedMail & Receipt & { source: string };
export type Push = PushNotification & Receipt;

async function ask<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
  const reply = await fetch(`${localUrl(ports().senders)}/${path}`, { method, body: JSON.stringify(body) });
  return (await reply.json()) as Reply;
}

function captured<Message>(channel: ChannelName, recipient = '', skip = 0): Promise<Captured<Message>[]> {
  return ask('GET', `captured/${channel}?recipient=${encodeURIComponent(recipient)}&skip=${skip}`);
}

/** The mail that the SMTP server took for an address, or for everyone, oldest first. */
export async function mailTo(address?: string, skip = 0): Promise<Mail[]> {
  const { simpleParser } = await import('mailparser');
  return Promise.all(
    (await captured<string>('mail', address, skip)).map(async ({ message, ...receipt }) => ({
      ...(await simpleParser(message, { keepCidLinks: true, skipTextToHtml: true })),
      ...receipt,
      source: message,
    })),
  );
}

/** The notifications that the gateway took for a device token, or for everyone, oldest first. */
export async function pushesTo(token?: string): Promise<Push[]> {
  const pushes = await captured<PushNotification>('push', token);
  return pushes.map(({ message, ...receipt }) => ({ ...message, ...receipt }));
}

export function waitForMail(address: string, wanted: (mail: Mail) => unknown = () => true): Promise<Mail> {
  return until(`mail to ${address}`, async () => (await mailTo(address)).find(wanted));
}

export function waitForPush(token: string, wanted: (push: Push) => unknown = () => true): Promise<Push> {
  return until(`a push to ${token}`, async () => (await pushesTo(token)).find(wanted));
}

/** Makes a sender misbehave, and gives the function that ends it. */
export async function breakSender(channel: ChannelName, fault: SenderFault): Promise<() => Promise<void>> {
  const path = `faults/${channel}/${randomUUID()}`;
  await ask('PUT', path, fault);
  return () => ask('DELETE', path);
}

export async function healSenders(): Promise<void> {
  await Promise.all([ask('DELETE', 'faults/mail'), ask('DELETE', 'faults/push')]);
}
