import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { warn } from '@/shared/warn';

import { clock } from './clock';
import { type DeviceFix, toFix } from './fix';
import { createFixDater } from './fix-times';
import type { DeviceLocation, LocationAccess } from './location-types';

const TASK = 'vigiamar-position';

// Android's dialog about location settings would cover the countdown and put the app in the background.
const PRECISE = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

async function access(): Promise<LocationAccess> {
  const inUse = await Location.getForegroundPermissionsAsync();
  const servicesEnabled = await Location.hasServicesEnabledAsync();
  if (!inUse.granted) {
    const level = inUse.status === 'undetermined' ? 'unasked' : 'denied';
    return { level, canAskAgain: inUse.canAskAgain, precise: true, servicesEnabled };
  }
  // The accuracy is meaningful only for a granted permission.
  const precise = inUse.ios?.accuracy !== 'reduced' && inUse.android?.accuracy !== 'coarse';
  const always = await Location.getBackgroundPermissionsAsync();
  const level = always.granted ? 'always' : 'while_in_use';
  return { level, canAskAgain: always.canAskAgain, precise, servicesEnabled };
}

function ifPermitted<T>(work: () => Promise<T>): Promise<T | null> {
  return Location.getForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? work() : null))
    .catch(warn('Could not read the position'));
}

const correctTimestamps = createFixDater();

/**
 * Converts readings that have just arrived, oldest first. Android stamps GPS readings with satellite time and
 * others with the phone clock, so uncorrected timestamps cannot be compared when that clock is wrong.
 */
function toLiveFixes(readings: Location.LocationObject[]): DeviceFix[] {
  const fixes = readings.flatMap((reading) => toFix(reading) ?? []);
  return correctTimestamps(fixes, clock.now());
}

export const location: DeviceLocation = {
  access,

  async ask(level) {
    const inUse = await Location.requestForegroundPermissionsAsync();
    if (inUse.granted && level === 'always') await Location.requestBackgroundPermissionsAsync();
    return access();
  },

  async lastKnown() {
    const reading = await ifPermitted(() => Location.getLastKnownPositionAsync());
    return reading && toFix(reading);
  },

  async current() {
    const reading = await ifPermitted(() => Location.getCurrentPositionAsync(PRECISE));
    if (!reading) return null;
    return toLiveFixes([reading]).at(0) ?? null;
  },

  watch(onFix) {
    const watching = ifPermitted(() =>
      Location.watchPositionAsync({ ...PRECISE, timeInterval: 2000, distanceInterval: 0 }, (reading) => {
        for (const fix of toLiveFixes([reading])) onFix(fix);
      }),
    );
    return () => void watching.then((subscription) => subscription?.remove());
  },

  defineTask(onFixes) {
    // A call that brings only an error is still a moment in which the app runs.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      onFixes(toLiveFixes(data?.locations ?? [])),
    );
  },

  startUpdates: ({ intervalMs, notice }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: intervalMs,
      // Without these two, a boat at anchor stops reporting.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
