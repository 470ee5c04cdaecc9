import { useEffect } from 'react';

import { useLanguage } from '@/shared/i18n/useLanguage';
import { useLocationAccess } from '@/store/usePositionStore';

import { trips } from '../service';

/** Resumes a trip in a browser, and renews its location updates for a new permission or language. */
export function useTripWatch(): void {
  const level = useLocationAccess()?.level;
  const language = useLanguage();
  useEffect(() => void trips.start().then(trips.renew), [level, language]);
}
