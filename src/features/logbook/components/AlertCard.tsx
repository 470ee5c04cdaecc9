import { formatPosition } from '@domain/notation';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useWording } from '@/shared/i18n/useWording';
import type { Tone } from '@/shared/theme';

import type { AlertEntry } from '../service/alert-log';

const LOOKS: Record<AlertEntry['phase'], { tone: Tone; icon: LucideIcon }> = {
  queued: { tone: 'warning', icon: CloudOff },
  cancelling: { tone: 'warning', icon: CloudOff },
  failed: { tone: 'warning', icon: TriangleAlert },
  sent: { tone: 'navy', icon: Send },
  acknowledged: { tone: 'success', icon: Check },
  closed: { tone: 'neutral', icon: Archive },
  cancelled: { tone: 'neutral', icon: CircleCheck },
};

interface Props {
  alert: AlertEntry;
  onPress?: () => void;
  children?: ReactNode;
}

export function AlertCard({ alert, onPress, children }: Props): ReactElement {
  const { kind, phase, target_type: target, raised_at: raised, fix } = alert;
  const { t, format } = useWording();
  const ownName = kind === 'test' ? t('logbook.alert.test') : t('sos.button');
  return (
    <Card onPress={onPress}>
      <Badge
        solid={alert.ongoing}
        label={t(`logbook.alert.phase.${phase}`)}
        {...LOOKS[phase]}
        {...(kind === 'test' && phase === 'sent' && { tone: 'info' })}
      />
      <Text variant="heading">{target === 'self' ? ownName : t(`report.inDanger.${target}`)}</Text>
      <Text>{format.line(format.date(raised), format.time(raised))}</Text>
      <Text variant="caption">{fix ? formatPosition(fix) : t('logbook.alert.noPosition')}</Text>
      {children}
    </Card>
  );
}
