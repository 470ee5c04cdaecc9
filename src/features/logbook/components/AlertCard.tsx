import { formatPosition } from '@domain/notation';
import type { ReactElement, ReactNode } from 'react';

import { PHASE_LOOKS } from '@/features/sos';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useWording } from '@/shared/i18n/useWording';

import type { AlertEntry } from '../service/alert-log';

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
        {...PHASE_LOOKS[phase]}
        {...(kind === 'test' && phase === 'sent' && { tone: 'info' })}
      />
      <Text variant="heading">{target === 'self' ? ownName : t(`report.inDanger.${target}`)}</Text>
      <Text>{format.line(format.date(raised), format.time(raised))}</Text>
      <Text variant="caption">{fix ? formatPosition(fix) : t('logbook.alert.noPosition')}</Text>
      {children}
    </Card>
  );
}
