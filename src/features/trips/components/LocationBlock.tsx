import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import type { LocationAccess } from '@/shared/device/location-types';
import { openLocationSettings } from '@/shared/device/phone-settings';
import { askForLocation } from '@/store/usePositionStore';

import { getLocationProblem } from '../location-problem';

/** Explains why `access` blocks a trip. It always links to the settings, as iOS prompts for "Always" only once. */
export function LocationBlock({ access }: { access: LocationAccess }): ReactElement | null {
  const { t } = useTranslation();
  const problem = getLocationProblem(access);
  if (!problem) return null;
  return (
    <>
      <Notice
        icon={LocateOff}
        title={t('trip.blocked.title')}
        message={t(Platform.OS === 'web' ? 'trip.blocked.browser' : `trip.blocked.${problem}`)}
        action={{ label: t('common.openPhoneSettings'), onPress: () => openLocationSettings(access) }}
      />
      {problem === 'permission' && access.canAskAgain && (
        <Button label={t('trip.blocked.allow')} onPress={() => askForLocation('always')} />
      )}
    </>
  );
}
