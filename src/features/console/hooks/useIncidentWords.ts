import type { Incident } from '@domain/console';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';

interface IncidentWords {
  /** Who or what is in danger. */
  title: (incident: Incident) => string;
  /** `05:42:10 UTC · 06:42 local` */
  bothTimes: (at: string) => string;
  /** The name is gone once an operator's account is deleted. */
  operator: (name: string | null) => string;
  /** A line, and beneath it what an operator wrote. */
  withQuote: (line: string, text: string | null) => string;
}

export function useIncidentWords(): IncidentWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    title: ({ target_type, vessel_name, mariner }) =>
      target_type === 'self'
        ? (vessel_name ?? mariner?.name ?? t('incident.deletedAccount'))
        : t(`incident.target.${target_type}`),
    bothTimes: (at) => format.line(format.utc(at), t('incident.local', { time: format.when(at) })),
    operator: (name) => name ?? t('incident.formerOperator'),
    withQuote: (line, text) => (text ? `${line}\n${t('incident.quote', { text })}` : line),
  };
}
