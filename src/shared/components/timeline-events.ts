import type { TimelineEvent, TimelineKind } from '@domain/timeline';
import type { TFunction } from 'i18next';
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

import { palette } from '@/shared/theme';

export const EVENT_MARKS: Record<TimelineKind, { icon: LucideIcon; iconColor?: string }> = {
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

/** What happened, with `name` for the operator who did it. */
export function eventWords(t: TFunction, { kind, details }: TimelineEvent, name: string): string {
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
      return t(`incidentLog.${kind}`, { name });
  }
}
