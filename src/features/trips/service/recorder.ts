import type { LocationHolder } from '@/shared/device/location-sharing';
import type { OwnTrip } from '@/store/useTripStore';

import type { TripSetup } from './setup';
import { thin, withFix } from './track-rules';
import type { TripBook } from './trip-book';
import type { Uplink } from './uplink';

/** The trip's share of the phone's one stream of background fixes. */
export function createRecorder(setup: TripSetup, book: TripBook, uplink: Uplink): LocationHolder {
  const { clock, store } = setup;
  let heardAt = -Infinity;

  // Android 12+ may fire a scheduled notification late, by up to an hour if it was scheduled long in advance.
  async function rescheduleImminentReminder({ returnAt, intervalS }: OwnTrip): Promise<void> {
    if (returnAt === null) return;
    const remainingS = (returnAt - clock.now()) / 1000;
    if (remainingS > 0 && remainingS <= 2 * intervalS) await setup.reminder.schedule(returnAt);
  }

  return {
    async need() {
      const { loaded, trip } = store.getState();
      // Waiting for the disk here would hold up the updates that an SOS asks for.
      if (!loaded) throw new Error('The trip has not been read yet');
      return trip && { intervalMs: trip.intervalS * 1000, notice: setup.locationNotice() };
    },

    onFixes(fixes) {
      return book.inTurn(async (trip) => {
        if (!trip) return;
        const due = thin(trip, fixes, heardAt, clock.now());
        heardAt = fixes.at(-1)?.at ?? heardAt;
        if (due.length === 0) return;

        const batteryPct = await setup.readBatteryPct();
        const first = (trip.lastFix?.seq ?? 0) + 1;
        const kept = due.map((fix, index) => ({ ...fix, seq: first + index, batteryPct }));
        try {
          await uplink.saveFixes(kept.reduce(withFix, trip), kept);
          store.setState({ diskRefused: false });
        } catch (error) {
          store.setState({ diskRefused: true });
          throw error;
        }
        await rescheduleImminentReminder(trip);
      });
    },
  };
}
