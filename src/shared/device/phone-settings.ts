import { Linking } from 'react-native';

/** This app's page in the phone's settings, where a refused permission can still be given. */
export function openPhoneSettings(): Promise<void> {
  return Linking.openSettings();
}
