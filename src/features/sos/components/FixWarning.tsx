import type { ReactElement } from 'react';

import { Notice } from '@/shared/components/Notice';
import { useWording } from '@/shared/i18n/useWording';
import { allowLocation, useLocationAccess } from '@/store/usePositionStore';

import type { AgedFix } from '../hooks/useBestFix';
import { CURRENT_FIX_MS } from '../mayday-script';

/** Says why the SOS cannot tell where the boat is now, if it cannot. */
export function FixWarning({ fix }: { fix: AgedFix | null }): ReactElement | null {
  const { t, format } = useWording();
  const access = useLocationAccess();
  if (access?.level === 'unasked' || access?.level === 'denied') {
    return (
      <Notice
        message={t('sos.noLocation.message')}
        action={{ label: t('sos.noLocation.action'), onPress: () => allowLocation(access, 'while_in_use') }}
      />
    );
  }
  if (access && (!access.servicesEnabled || !access.precise)) {
    return (
      <Notice
        message={t(access.servicesEnabled ? 'sos.noLocation.approximate' : 'sos.noLocation.servicesOff')}
        action={{
          label: t('common.openPhoneSettings'),
          onPress: () => allowLocation(access, 'while_in_use'),
        }}
      />
    );
  }
  if (!fix) return <Notice message={t('sos.noFix')} />;
  if (fix.ageMs <= CURRENT_FIX_MS) return null;
  return <Notice message={t('sos.oldFix', { duration: format.duration(fix.ageMs) })} />;
}
