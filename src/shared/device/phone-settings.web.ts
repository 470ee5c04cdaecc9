import { i18n } from '@/shared/i18n';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openPhoneSettings(): Promise<void> {
  window.alert(i18n.t('common.browserSettings'));
}

export const openLocationSettings = openPhoneSettings;
