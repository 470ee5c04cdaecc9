import type { LatLon } from '@domain/geo';

import type { TripPlan } from '@/features/trips/service/trip-service';

import type { Phone } from '.';

export const BACKDATED_INTERVAL_S = 15;
const INTERVAL_MS = BACKDATED_INTERVAL_S * 1000;

/**
 * Starts a trip in the past and records `track` on it, with the last fix dated now.
 * The phone is left in airplane mode, so every fix is still in the outbox.
 */
export async function startBackdatedTrip(
  phone: Phone,
  track: LatLon[],
  plan: Partial<TripPlan> = {},
): Promise<void> {
  const { app, hardware } = phone;
  const durationMs = (track.length - 1) * INTERVAL_MS;
  phone.setAirplaneMode(true);
  hardware.clockSkewMs -= durationMs;
  const startedAt = app.clock.now();
  await app.trips.begin({
    contactIds: [],
    intervalS: BACKDATED_INTERVAL_S,
    returnAt: null,
    aboard: null,
    ...plan,
  });
  // Lets the first upload fail before the clock jumps, or the outbox would take it for a timeout.
  await phone.advance(0);
  hardware.clockSkewMs += durationMs;

  const fixes = track.map(({ lat, lon }, index) => ({
    lat,
    lon,
    accuracyM: hardware.accuracyM,
    speedMs: null,
    courseDeg: null,
    at: startedAt + index * INTERVAL_MS,
  }));
  app.system.emit('fixes', fixes);
  await phone.advance(0);
}
