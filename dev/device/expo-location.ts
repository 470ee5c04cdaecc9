import type { LocationObject, LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';

import { AppState } from './app-state';
import { runTask } from './expo-task-manager';
import { lasting } from './lasting';

type Status = 'undetermined' | 'granted' | 'denied';

interface Permission {
  status: Status;
  granted: boolean;
  canAskAgain: boolean;
  ios?: { accuracy: 'full' | 'reduced' };
  android?: { accuracy: 'fine' | 'coarse' };
}

export const Accuracy = { Balanced: 3, High: 4 };
export const ActivityType = { OtherNavigation: 4 };

export const fakeGps = lasting('gps', {
  foreground: 'granted' as Status,
  background: 'granted' as Status,
  precise: true,
  servicesEnabled: true,
  /** What the user answers when asked. */
  answers: { foreground: 'granted' as Status, background: 'granted' as Status },
  last: null as LocationObject | null,
  updates: null as { task: string; options: LocationTaskOptions; last?: LocationObject } | null,
});

const watchers = new Set<(reading: LocationObject) => void>();

export function reading(
  lat: number,
  lon: number,
  { at = Date.now(), accuracy = 8, speed = 0, heading = 0 } = {},
): LocationObject {
  const coords = { latitude: lat, longitude: lon, accuracy, speed, heading };
  return { timestamp: at, coords: { ...coords, altitude: 0, altitudeAccuracy: null } };
}

function passesFilter(next: LocationObject): boolean {
  if (!fakeGps.updates) return false;
  const { options, last } = fakeGps.updates;
  const still =
    last?.coords.latitude === next.coords.latitude && last.coords.longitude === next.coords.longitude;
  const pauses = Platform.OS === 'ios' && options.pausesUpdatesAutomatically !== false;
  if (still && (options.distanceInterval !== 0 || pauses)) return false;
  fakeGps.updates.last = next;
  return true;
}

/**
 * The receiver gets fixes, as one batch. Resolves when the background task has finished with them.
 * `timeInterval` is ignored, as on iOS and on an Android that lost it in a restart.
 */
export async function receive(...readings: LocationObject[]): Promise<void> {
  for (const next of readings) {
    fakeGps.last = next;
    if (AppState.currentState !== 'background') for (const watcher of [...watchers]) watcher(next);
  }
  const locations = readings.filter(passesFilter);
  if (!fakeGps.updates || locations.length === 0) return;
  // The task manager unregisters a task that it finds undefined.
  if (!(await runTask(fakeGps.updates.task, { data: { locations }, error: null }))) fakeGps.updates = null;
}

async function permission(which: 'foreground' | 'background', ask = false): Promise<Permission> {
  if (ask && fakeGps[which] === 'undetermined') fakeGps[which] = fakeGps.answers[which];
  const status = fakeGps[which];
  const response = { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  if (Platform.OS === 'ios') return { ...response, ios: { accuracy: fakeGps.precise ? 'full' : 'reduced' } };
  return { ...response, android: { accuracy: fakeGps.precise ? 'fine' : 'coarse' } };
}

export const getForegroundPermissionsAsync = (): Promise<Permission> => permission('foreground');
export const getBackgroundPermissionsAsync = (): Promise<Permission> => permission('background');
export const requestForegroundPermissionsAsync = (): Promise<Permission> => permission('foreground', true);
export const requestBackgroundPermissionsAsync = (): Promise<Permission> => permission('background', true);
export const hasServicesEnabledAsync = async (): Promise<boolean> => fakeGps.servicesEnabled;

function requirePermission(): void {
  if (fakeGps.foreground !== 'granted') throw new Error('Not authorized to use location services');
}

export async function getLastKnownPositionAsync(): Promise<LocationObject | null> {
  requirePermission();
  return fakeGps.last;
}

export async function watchPositionAsync(
  _options: object,
  watcher: (reading: LocationObject) => void,
): Promise<{ remove(): void }> {
  requirePermission();
  watchers.add(watcher);
  return { remove: () => void watchers.delete(watcher) };
}

/** Waits for the next fix, for good if none comes. */
export async function getCurrentPositionAsync(): Promise<LocationObject> {
  requirePermission();
  return new Promise((resolve) => {
    watchers.add(function once(next) {
      watchers.delete(once);
      resolve(next);
    });
  });
}

export async function startLocationUpdatesAsync(task: string, options: LocationTaskOptions): Promise<void> {
  requirePermission();
  if (Platform.OS === 'android' && options.foregroundService && AppState.currentState === 'background') {
    throw new Error('Foreground service cannot be started when the application is in the background');
  }
  if (Platform.OS === 'android' && !options.foregroundService && fakeGps.background !== 'granted') {
    throw new Error('Not authorized to use background location services');
  }
  if (Platform.OS === 'ios' && !fakeGps.servicesEnabled) throw new Error('Location services are disabled');
  // With location services off, Android cancels the previous request, makes no new one, and reports no error.
  fakeGps.updates = fakeGps.servicesEnabled ? { task, options } : null;
}

export async function hasStartedLocationUpdatesAsync(task: string): Promise<boolean> {
  return fakeGps.updates?.task === task;
}

export async function stopLocationUpdatesAsync(task: string): Promise<void> {
  if (fakeGps.updates?.task !== task) throw new Error(`Task '${task}' not found`);
  fakeGps.updates = null;
}
