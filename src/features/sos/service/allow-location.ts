import type { LocationAccess } from '@/shared/device/location-types';
import { openPhoneSettings } from '@/shared/device/phone-settings';
import { warn } from '@/shared/warn';
import { askForLocation } from '@/store/usePositionStore';

/** Asks for the permission, or opens the phone's settings once only they can give it. */
export function allowLocation({ canAskAgain }: LocationAccess, level: 'while_in_use' | 'always'): void {
  (canAskAgain ? askForLocation(level) : openPhoneSettings()).catch(warn('Could not ask for location'));
}
