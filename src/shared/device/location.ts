import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { warn } from '@/shared/warn';

import { type DeviceFix, toFix } from './fix';
import type { DeviceLocation, LocationAccess } from './location-types';

const TASK = 'vigiamar-position';

// Android's dialog about location settings would cover the countdown and put the app in the background.
const PRECISE = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

async function access(): Promise<LocationAccess> {
  const inUse = await Location.getForegroundPermissionsAsync();
  if (!inUse.granted) {
    return { level: inUse.status === 'undetermined' ? 'unasked' : 'denied', canAskAgain: inUse.canAskAgain };
  }
  const always = await Location.getBackgroundPermissionsAsync();
  return { level: always.granted ? 'always' : 'while_in_use', canAskAgain: always.canAskAgain };
}

function ifPermitted<T>(work: () => Promise<T>): Promise<T | null> {
  return Location.getForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? work() : null))
    .catch(warn('Could not read the position'));
}

async function readFix(read: () => Promise<Location.LocationObject | null>): Promise<DeviceFix | null> {
  const reading = await ifPermitted(read);
  return reading && toFix(reading);
}

export const location: DeviceLocation = {
  access,

  async ask(level) {
    const inUse = await Location.requestForegroundPermissionsAsync();
    if (inUse.granted && level === 'always') await Location.requestBackgroundPermissionsAsync();
    return access();
  },

  lastKnown: () => readFix(() => Location.getLastKnownPositionAsync()),

  current: () => readFix(() => Location.getCurrentPositionAsync(PRECISE)),

  watch(onFix) {
    const watching = ifPermitted(() =>
      Location.watchPositionAsync({ ...PRECISE, timeInterval: 2000, distanceInterval: 0 }, (reading) => {
        const fix = toFix(reading);
        if (fix) onFix(fix);
      }),
    );
    return () => void watching.then((subscription) => subscription?.remove());
  },

  defineTask(onFixes) {
    // A call that brings only an error is still a moment in which the app runs.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      onFixes((data?.locations ?? []).flatMap((reading) => toFix(reading) ?? []).sort((a, b) => a.at - b.at)),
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
