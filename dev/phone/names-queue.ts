import { z } from 'zod';

import { profileSchema } from '@domain/profile';

import type { Queue } from '@/shared/outbox/outbox';

import type { Phone } from '.';

export const NAME_REQUESTS = /rpc\/update_profile/;

/**
 * Registers a kind of routine item that needs nothing set up: vessel names. Each request saves its last
 * one, and carries the whole batch as a time zone, which the server passes over as unknown.
 */
export function namesQueue({ app }: Phone, batch = 1): Queue<string> {
  return app.outbox.register({
    name: 'names',
    schema: z.string(),
    batch,
    send(names, call) {
      const changes = { vessel_name: names.at(-1), time_zone: JSON.stringify(names) };
      return app.server.rpc('update_profile', { changes }, profileSchema, call);
    },
  });
}

/** The names in each request that the server took. */
export function namesTaken({ link }: Phone): string[][] {
  return link.exchanges
    .filter(({ line, serverStatus }) => NAME_REQUESTS.test(line) && serverStatus === 200)
    .map(({ body }) => JSON.parse(JSON.parse(body).changes.time_zone));
}

/** Each about as long as a trip's fix. */
export function manyNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Boat ${index}`.padEnd(60, '.'));
}
