import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { openPhoneSettings } from '@/shared/device/phone-settings';
import { askForLocation } from '@/store/usePositionStore';

/** The settings are always offered, since iOS puts its question about "Always" only once. */
export function LocationBlock({ canAsk }: { canAsk: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        icon={LocateOff}
        title={t('trip.blocked.title')}
        message={t(Platform.OS === 'web' ? 'trip.blocked.browser' : 'trip.blocked.phone')}
        action={{ label: t('common.openPhoneSettings'), onPress: openPhoneSettings }}
      />
      {canAsk && <Button label={t('trip.blocked.allow')} onPress={() => askForLocation('always')} />}
    </>
  );
}
