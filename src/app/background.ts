import { startSos } from '@/features/sos';
import { startTrips } from '@/features/trips';

/** Runs as the bundle loads, since the system may start the app for a fix and never mount a screen. */
export function registerBackgroundWork(): void {
  void startSos();
  void startTrips();
}
