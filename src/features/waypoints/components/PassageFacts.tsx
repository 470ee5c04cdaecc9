import { type LatLon, METRES_PER_NM } from '@domain/geo';
import { formatBearing } from '@domain/notation';
import { passageTo } from '@domain/passage';
import type { ReactElement } from 'react';

import { Figures } from '@/shared/components/Figures';
import { Text } from '@/shared/components/Text';
import type { DeviceFix } from '@/shared/device/fix';
import { useNow } from '@/shared/hooks/useNow';
import { useWording } from '@/shared/i18n/useWording';
import { palette } from '@/shared/theme';

/** Closer than this, tenths of a mile are too coarse to find a mark by. */
const CLOSE_METRES = 500;

interface Props {
  place: LatLon;
  own: DeviceFix | null;
  compact?: boolean;
}

export function PassageFacts({ place, own, compact }: Props): ReactElement {
  const { t, format } = useWording();
  const now = useNow();
  if (!own) return <Text variant="caption">{t('waypoints.passage.noPosition')}</Text>;
  const { bearing, metres, eta } = passageTo(place, own, now);
  const distance =
    metres < CLOSE_METRES ? `${format.number(metres)} m` : format.miles(metres / METRES_PER_NM);
  return (
    <>
      {compact ? (
        <Text variant="heading">{format.line(formatBearing(bearing), distance)}</Text>
      ) : (
        <Figures
          figures={[
            { label: t('waypoints.passage.bearing'), value: formatBearing(bearing) },
            { label: t('logbook.distance'), value: distance },
          ]}
        />
      )}
      <Text variant="caption" color={eta === 'old_fix' ? palette.ochre : palette.ink}>
        {typeof eta === 'string'
          ? t(`waypoints.passage.${eta}`, { age: format.age(now - own.at) })
          : t('waypoints.passage.eta', {
              time: format.when(own.at + eta.inMs),
              duration: format.duration(eta.inMs),
              knots: format.number(eta.knots, 1),
            })}
      </Text>
    </>
  );
}
