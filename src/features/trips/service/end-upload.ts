import { isConfirmed } from '@/store/useTripStore';

import type { TripSetup } from './setup';
import { FIX_ITEMS } from './uplink';

const RETRY_INTERVAL_MS = 60_000;
/** Limits battery use on a boat that stays out of coverage. */
const TIMEOUT_MS = 2 * 3_600_000;

/**
 * Keeps location updates running after a trip ends, until it has been uploaded or TIMEOUT_MS has passed.
 * Their fixes are not recorded. They only wake the app, so that the outbox retries with the screen off.
 */
export function keepAwakeUntilTripUploads(setup: TripSetup): void {
  const { backgroundLocation, clock, outbox, store } = setup;
  let updatesRequested = false;

  function isUploadPending(): boolean {
    const { ended } = store.getState();
    if (!ended?.endedAt || clock.now() - ended.endedAt >= TIMEOUT_MS) return false;
    const queuedFixCount = outbox.state.getState().waiting[FIX_ITEMS] ?? 0;
    return !isConfirmed(ended) || queuedFixCount > 0;
  }

  async function releaseUpdatesIfDone(): Promise<void> {
    if (updatesRequested && !isUploadPending()) await backgroundLocation.review();
  }

  backgroundLocation.join({
    async need() {
      updatesRequested = isUploadPending();
      return updatesRequested ? { intervalMs: RETRY_INTERVAL_MS, notice: setup.getEndUploadNotice() } : null;
    },
    onFixes: releaseUpdatesIfDone,
  });
  store.subscribe(releaseUpdatesIfDone);
  outbox.state.subscribe(releaseUpdatesIfDone);
}
