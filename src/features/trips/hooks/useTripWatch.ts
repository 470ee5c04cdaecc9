import { useEffect } from 'react';

import { useLanguage } from '@/shared/i18n/useLanguage';
import { useLocationAccess } from '@/store/usePositionStore';

import { trips } from '../service';

/** Resumes a trip in a browser, and registers location updates again when location access or language changes. */
export function useTripWatch(): void {
  const { level, precise, servicesEnabled } = useLocationAccess() ?? {};
  const language = useLanguage();
  useEffect(() => void trips.start().then(trips.renew), [level, precise, servicesEnabled, language]);
}
