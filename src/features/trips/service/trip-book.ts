import type { OwnTrip } from '@/store/useTripStore';

import type { TripSetup } from './setup';
import { readTrip } from './trip-rows';

/** Keeps the store in step with SQLite, which has every change first. */
export interface TripBook {
  /** Runs `work` after all earlier work, with the signed-in account's trip under way, if there is one. */
  inTurn(work: (underWay: OwnTrip | null) => Promise<void>): Promise<void>;
  /** Shows a stored trip as the account's latest. */
  show(trip: OwnTrip): void;
}

export function createTripBook({ database, outbox, session, store }: TripSetup): TripBook {
  const signedIn = (): string => session.state.getState().account?.id ?? '';
  let loadedFor: string | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function show(latest: OwnTrip | null): void {
    const own = latest?.accountId === signedIn() ? latest : null;
    const underWay = own?.endedAt === null;
    store.setState({ loaded: true, trip: underWay ? own : null, ended: underWay ? null : own });
  }

  async function load(): Promise<void> {
    await outbox.start();
    while (loadedFor !== signedIn()) {
      const accountId = signedIn();
      show(await readTrip(database, 'account_id', accountId));
      loadedFor = accountId;
    }
  }

  return {
    show,
    inTurn(work) {
      const turn = lastTurn.then(load, load).then(() => work(store.getState().trip));
      lastTurn = turn;
      return turn;
    },
  };
}
