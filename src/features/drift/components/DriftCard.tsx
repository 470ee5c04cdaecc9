import type { DriftSummary } from '@domain/drift-share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';

import { unbroken, useDriftTitle, useLeg } from '../hooks/useDriftWords';
import { DriftBadges } from './DriftBadges';

interface Props {
  drift: DriftSummary;
  onPress: () => void;
}

export function DriftCard({ drift, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useDriftTitle();
  const leg = useLeg();
  const start = { lat: drift.start_lat, lon: drift.start_lon };
  const message = drift.notes[0]?.message;
  return (
    <Card onPress={onPress}>
      <DriftBadges drift={drift}>
        {drift.notes.some(({ opened }) => !opened) && <Badge solid tone="navy" label={t('drift.unopened')} />}
      </DriftBadges>
      <Text variant="heading">{title(drift)}</Text>
      <Text>
        {format.line(
          t('drift.towards', leg(start, drift.end)),
          drift.outcome !== 'complete' && t(`drift.outcomes.${drift.outcome}`),
        )}
      </Text>
      <Text variant="caption">
        {`${t('drift.start')}: ${format.day(drift.start_at)} ${format.time(drift.start_at)}\n${unbroken(start)}`}
      </Text>
      {message ? <Text numberOfLines={2}>{`“${message}”`}</Text> : null}
    </Card>
  );
}
