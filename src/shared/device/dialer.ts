import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

function dialable(number: string): string {
  return number.replace(/[^+\d]/g, '');
}

function open(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}

/** Opens the dialer. False where the device has none, as on a tablet. */
export function dial(number: string): Promise<boolean> {
  return open(`tel:${dialable(number)}`);
}

/** Opens a text message for the user to send. With no numbers, they choose who gets it. */
export function composeText(numbers: readonly string[], body: string): Promise<boolean> {
  const to = numbers.map(dialable).join(',');
  const text = encodeURIComponent(body);
  if (Platform.OS !== 'ios') return open(`sms:${to}?body=${text}`);
  return open(numbers.length > 1 ? `sms:/open?addresses=${to}&body=${text}` : `sms:${to}&body=${text}`);
}
