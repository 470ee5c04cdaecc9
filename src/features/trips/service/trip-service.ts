import type { LatLon } from '@domain/geo';

import { ServerError } from '@/shared/supabase/server-error';
import { warn } from '@/shared/warn';
import { isConfirmed, type OwnTrip, ownTripSchema } from '@/store/useTripStore';

import { keepAwakeUntilTripUploads } from './end-upload';
import { createRecorder } from './recorder';
import type { TripSetup } from './setup';
import { createTripBook } from './trip-book';
import { readTrack } from './trip-rows';
import { createUplink, isTripItem } from './uplink';

export type TripPlan = Pick<OwnTrip, 'contactIds' | 'intervalS' | 'returnAt' | 'aboard'>;

/** `begin`, `setReturn` and `end` need no signal. They reject if SQLite does, and then change nothing. */
export interface TripService {
  /** Takes up a trip that an earlier run left, and follows whoever signs in. Idempotent. */
  start(): Promise<void>;
  /** Does nothing while a trip is under way. */
  begin(plan: TripPlan): Promise<void>;
  setReturn(returnAt: number | null): Promise<void>;
  end(): Promise<void>;
  /** Registers the location updates again. Android allows that only with the app in front. */
  renew(): Promise<void>;
  retryRefused(): Promise<void>;
  track(tripId: string, afterSeq: number): Promise<LatLon[]>;
}

export function createTripService(setup: TripSetup): TripService {
  const { backgroundLocation, clock, outbox, reminder, session, store } = setup;
  const book = createTripBook(setup);
  const uplink = createUplink(setup, book);
  const refused = (): { kind: string }[] => outbox.state.getState().failed.filter(isTripItem);
  let started: Promise<void> | undefined;

  async function reviewLocation(): Promise<void> {
    const running = await backgroundLocation.review();
    store.setState(({ trip }) => ({ locationRefused: trip !== null && !running }));
  }

  async function renew(): Promise<void> {
    await book.inTurn(reviewLocation).catch(warn('Could not read the trip'));
  }

  async function commit(trip: OwnTrip): Promise<void> {
    await uplink.saveChange(trip);
    const remindAt = trip.endedAt === null ? trip.returnAt : null;
    const reminding = remindAt === null ? reminder.cancel() : reminder.schedule(remindAt);
    await Promise.all([reviewLocation(), reminding.catch(warn('Could not set the reminder'))]);
  }

  const revise = (changes: Partial<OwnTrip>): Promise<void> =>
    book.inTurn(async (trip) => {
      if (trip) await commit({ ...trip, ...changes, revision: trip.revision + 1 });
    });

  // Signed out, the phone would fall quiet, and the contacts would be told that the boat had.
  async function checkNoOpenTrip(trip: OwnTrip | null): Promise<void> {
    const { ended } = store.getState();
    const canSend = session.state.getState().status !== 'lapsed' && refused().length === 0;
    if (trip || (ended && !isConfirmed(ended) && canSend)) throw new ServerError('refused', 'trip_open');
  }

  function start(): Promise<void> {
    setup.auth.addLeaveCheck(() => book.inTurn(checkNoOpenTrip));
    setup.onForegroundChange((inForeground) => inForeground && void renew());
    session.state.subscribe(({ account }, before) => account?.id !== before.account?.id && void renew());
    return renew();
  }

  // At once, or the SOS service could find nobody needing the updates, and stop them.
  backgroundLocation.join(createRecorder(setup, book, uplink));
  keepAwakeUntilTripUploads(setup);

  return {
    renew,
    start: () => (started ??= start()),
    setReturn: (returnAt) => revise({ returnAt }),
    end: () => revise({ endedAt: clock.now() }),
    track: (tripId, afterSeq) => readTrack(setup.database, tripId, afterSeq),

    begin: (plan) =>
      book.inTurn(async (underWay) => {
        if (underWay) return;
        const accountId = session.state.getState().account?.id;
        await commit(ownTripSchema.parse({ ...plan, id: setup.newId(), accountId, startedAt: clock.now() }));
      }),

    async retryRefused() {
      for (const { kind } of refused()) await outbox.retryFailed(kind);
    },
  };
}
