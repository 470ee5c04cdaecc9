import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile, useProfileChange } from '@/features/account';
import { Problem } from '@/shared/components/Problem';

import { IntervalChips } from './IntervalChips';

export function DefaultInterval(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const change = useProfileChange();
  if (!profile) return null;
  return (
    <>
      <IntervalChips
        label={t('trip.defaultInterval')}
        value={profile.default_interval_s}
        onChange={(interval) => change.mutate({ default_interval_s: interval })}
      />
      <Problem error={change.error} />
    </>
  );
}
