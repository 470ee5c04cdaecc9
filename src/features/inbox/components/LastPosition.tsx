import type { ReceivedAlert } from '@domain/inbox';
import type { ReactElement } from 'react';

import { Notice } from '@/shared/components/Notice';
import { PositionCard } from '@/shared/components/PositionCard';
import { raisedAndReceived } from '@/shared/i18n/progress-words';
import { useWording } from '@/shared/i18n/useWording';

import { useServerNow } from '../hooks/useInbox';

/** An open SOS reports at least every 5 minutes. */
const OVERDUE_MS = 6 * 60_000;

interface Props {
  alert: Pick<ReceivedAlert, 'kind' | 'fix' | 'raised_at' | 'battery_pct'> & { received_at?: string };
}

export function LastPosition({ alert }: Props): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { kind, fix } = alert;
  const serverNow = useServerNow();
  const aged = fix && { ...fix, accuracyM: fix.accuracy_m, ageMs: serverNow - Date.parse(fix.at) };
  return (
    <>
      <PositionCard
        label={t('inbox.position')}
        fix={aged}
        footnote={format.line(
          raisedAndReceived(wording, alert.raised_at, alert.received_at),
          kind !== 'report' && format.battery(alert.battery_pct),
        )}
      />
      {aged && aged.ageMs > OVERDUE_MS && kind !== 'test' && (
        <Notice message={t('inbox.oldFix', { duration: format.duration(aged.ageMs) })} />
      )}
    </>
  );
}
