import { Linking, Platform } from 'react-native';

import type { LocationAccess } from './location-types';

/** This app's page in the phone's settings, where a refused permission can still be given. */
export function openPhoneSettings(): Promise<void> {
  return Linking.openSettings();
}

/** Opens Android's system-wide location switch if it is off, and otherwise this app's settings. */
export function openLocationSettings(access: LocationAccess | null): Promise<void> {
  if (Platform.OS === 'android' && access?.servicesEnabled === false) {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  return openPhoneSettings();
}
