import type { LatLon } from '@domain/geo';

import type { DeviceFix } from '@/shared/device/fix';
import type { BackgroundNeed } from '@/shared/device/location-types';

/** The phone apart from the app. It outlives a kill, and a test changes its fields at will. */
export interface Hardware {
  /** Where the receiver finds itself. Null with no reception. */
  position: LatLon | null;
  accuracyM: number;
  lastKnown: DeviceFix | null;
  locationPermitted: boolean;
  batteryPct: number | null;
  /** How far the phone's clock is ahead of the true time. */
  clockSkewMs: number;
  /** Requests fail at once, without reaching the link. */
  airplaneMode: boolean;
  inForeground: boolean;
  keychain: Map<string, string>;
  keychainLocked: boolean;
  /** What the app has registered with the system. */
  locationUpdates: BackgroundNeed | null;
  reminderAt: number | null;
  returnReminderAt: number | null;
}

export function createHardware(): Hardware {
  return {
    position: { lat: 42.2, lon: -8.95 },
    accuracyM: 8,
    lastKnown: null,
    locationPermitted: true,
    batteryPct: 64,
    clockSkewMs: 0,
    airplaneMode: false,
    inForeground: true,
    keychain: new Map(),
    keychainLocked: false,
    locationUpdates: null,
    reminderAt: null,
    returnReminderAt: null,
  };
}

export function takeReading(hardware: Hardware, at: number): DeviceFix | null {
  const { position, accuracyM, locationPermitted } = hardware;
  if (!position || !locationPermitted) return null;
  return (hardware.lastKnown = { ...position, accuracyM, speedMs: null, courseDeg: null, at });
}
