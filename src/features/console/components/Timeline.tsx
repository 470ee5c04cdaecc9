import type { TimelineEvent, TimelineKind } from '@domain/timeline';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette } from '@/shared/theme';

import { deskActions } from '../hooks/useDesk';
import { useIncidentWords } from '../hooks/useIncidentWords';

const MARKS: Record<TimelineKind, { icon: LucideIcon; iconColor?: string }> = {
  raised: { icon: Siren, iconColor: palette.red },
  received: { icon: Server },
  told: { icon: Send },
  opened: { icon: Eye },
  unanswered: { icon: ClockAlert, iconColor: palette.ochre },
  acknowledged: { icon: Check, iconColor: palette.green },
  cancelled: { icon: CircleCheck, iconColor: palette.green },
  closed: { icon: Archive },
  reopened: { icon: RotateCcw, iconColor: palette.red },
  dismissed: { icon: Archive },
  still_needs_help: { icon: Siren, iconColor: palette.red },
  drift_shared: { icon: Mail },
};

function linkOf({ details: { alert_id, drift_id } }: TimelineEvent): (() => void) | undefined {
  if (alert_id) return () => deskActions.showIncident(alert_id);
  if (drift_id) return () => deskActions.showDrift(drift_id);
  return undefined;
}

export function Timeline({ events }: { events: TimelineEvent[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();

  function describe({ kind, details, operator_name }: TimelineEvent): string {
    const name = words.operator(operator_name);
    switch (kind) {
      case 'told': {
        const people = (['contacts', 'vessels'] as const).flatMap((group) => {
          const count = details[group];
          return count ? t(`incidentLog.${group}`, { count }) : [];
        });
        return people.length > 0 ? t('incidentLog.told', { people }) : t('incidentLog.toldNobody');
      }
      case 'opened':
        return t(`incidentLog.opened.${details.audience ?? 'contact'}`);
      case 'drift_shared':
        return t('incidentLog.drift_shared', { name, count: details.recipients ?? 0 });
      default:
        return format.line(
          t(`incidentLog.${kind}`, { name }),
          details.reason && t(`handling.reasons.${details.reason}`),
        );
    }
  }

  return (
    <RowGroup title={t('incidentLog.title')}>
      {events.map((event) => (
        <Row
          key={event.id}
          title={words.bothTimes(event.at)}
          detail={words.withQuote(describe(event), event.message)}
          iconColor={palette.muted}
          onPress={linkOf(event)}
          {...MARKS[event.kind]}
        />
      ))}
    </RowGroup>
  );
}
