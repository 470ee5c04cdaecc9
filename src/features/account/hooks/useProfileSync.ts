import { useEffect } from 'react';

import { deviceTimeZone } from '@/shared/device/locale';
import { showLanguage } from '@/shared/i18n/shown-language';

import { takePickedLanguage } from '../service/picked-language';
import { useProfile } from './useProfile';
import { useProfileChange } from './useProfileChange';

/** The app speaks the profile's language, and the profile holds the phone's time zone for mail and push. */
export function useProfileSync(): void {
  const { language, time_zone: zone } = useProfile().data ?? {};
  const { mutate: change } = useProfileChange();

  useEffect(() => {
    if (!language) return;
    const picked = takePickedLanguage();
    const time_zone = deviceTimeZone();
    showLanguage(picked ?? language);
    if (picked || time_zone !== zone) change({ time_zone, ...(picked && { language: picked }) });
  }, [language, zone, change]);
}
