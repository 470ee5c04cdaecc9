import type { Incident } from '@domain/console';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { useFormat } from '@/shared/i18n/useFormat';

import { useIncidentWords } from '../hooks/useIncidentWords';

/** Shows who cancelled or closed `incident`, and when. Renders nothing while it is open. */
export function EndingNotice({ incident }: { incident: Incident }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();
  const { ending, dismissed_at } = incident;
  if (!ending) return null;

  if (ending.by === 'mariner') {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('handling.safe.title')}
        message={`${words.bothTimes(ending.at)}\n${t(dismissed_at ? 'handling.safe.dismissed' : 'handling.safe.message')}`}
      />
    );
  }
  return (
    <Notice
      tone="navy"
      icon={Archive}
      title={format.line(
        t('incidentLog.closed', { name: words.operator(ending.operator_name) }),
        ending.reason && t(`handling.reasons.${ending.reason}`),
      )}
      message={words.withQuote(words.bothTimes(ending.at), ending.note)}
    />
  );
}
