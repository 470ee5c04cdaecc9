import { LIMITS } from '@domain/limits';
import { tripReceiptSchema } from '@domain/trip';
import { z } from 'zod';

import type { CallOptions } from '@/shared/supabase/server';
import { ServerError } from '@/shared/supabase/server-error';
import { type OwnTrip, type TripFix, tripFixSchema } from '@/store/useTripStore';

import { composeReport } from './report';
import type { TripSetup } from './setup';
import type { TripBook } from './trip-book';
import { readTrip, writeTrip } from './trip-rows';

export const FIX_ITEMS = 'trip-fix';
const CHANGE_ITEMS = 'trip-change';

export function isTripItem({ kind }: { kind: string }): boolean {
  return kind === FIX_ITEMS || kind === CHANGE_ITEMS;
}

/** Each call stores the trip and queues its upload in one transaction, and then shows it. */
export interface Uplink {
  /** For a start, a new return time or an end. */
  saveChange(trip: OwnTrip): Promise<void>;
  saveFixes(trip: OwnTrip, fixes: TripFix[]): Promise<void>;
}

export function createUplink({ clock, database, outbox, server, store }: TripSetup, book: TripBook): Uplink {
  async function stored(id: string): Promise<OwnTrip> {
    const trip = await readTrip(database, 'id', id);
    if (!trip) throw new ServerError('refused', 'not_found');
    return trip;
  }

  async function noteReceipt(sent: OwnTrip, contacts: number, withFixes: boolean): Promise<void> {
    const trip = await stored(sent.id);
    trip.receipt = {
      contacts,
      revision: Math.max(sent.revision, trip.receipt?.revision ?? 0),
      fixSentAt: withFixes ? clock.now() : (trip.receipt?.fixSentAt ?? null),
    };
    await writeTrip(database, trip);
    const shown = store.getState();
    if ((shown.trip ?? shown.ended)?.id === trip.id) book.show(trip);
  }

  async function send(id: string, fixes: TripFix[], call: CallOptions): Promise<void> {
    const trip = await stored(id);
    const { contacts } = await server.rpc(
      'report_trip',
      () => composeReport(trip, fixes, clock.now()),
      tripReceiptSchema.extend({ id: z.literal(id) }),
      call,
    );
    await book.inTurn(() => noteReceipt(trip, contacts, fixes.length > 0));
  }

  const changeQueue = outbox.register({
    name: CHANGE_ITEMS,
    schema: z.string(),
    send: ([id], call) => send(id, [], call),
  });

  const fixQueue = outbox.register({
    name: FIX_ITEMS,
    schema: tripFixSchema.extend({ tripId: z.string() }),
    batch: LIMITS.fixesPerRequest,
    async send(fixes, call) {
      for (const id of new Set(fixes.map(({ tripId }) => tripId))) {
        const ofTrip = fixes.filter(({ tripId }) => tripId === id);
        await send(id, ofTrip, call);
      }
    },
  });

  return {
    async saveChange(trip) {
      await changeQueue.add(trip.accountId, [trip.id], { alongside: (sql) => writeTrip(sql, trip) });
      book.show(trip);
    },
    async saveFixes(trip, fixes) {
      const items = fixes.map((fix) => ({ ...fix, tripId: trip.id }));
      await fixQueue.add(trip.accountId, items, { alongside: (sql) => writeTrip(sql, trip, fixes) });
      book.show(trip);
    },
  };
}
