import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/features/account';
import { UpgradePrompt } from '@/shared/components/UpgradePrompt';

/** Says where the plan's history ends. */
export function HistoryLimit({ section }: { section: 'trips' | 'alerts' }): ReactElement | null {
  const { t } = useTranslation();
  const { limits, known } = useEntitlement();
  if (!known || limits.history_days === null) return null;
  const openOnly = section === 'alerts' && !limits.alert_history;
  return (
    <UpgradePrompt
      message={openOnly ? t('logbook.openAlertsOnly') : t('logbook.window', { days: limits.history_days })}
    />
  );
}
