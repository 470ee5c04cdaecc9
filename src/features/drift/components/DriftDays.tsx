import type { DriftRun } from '@domain/drift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { palette, space } from '@/shared/theme';

import { useDayWords } from '../hooks/useDriftWords';

interface Props {
  drift: DriftRun;
  utc?: boolean;
  /** The moment that the chart shows. Pressing a card shows its last hour, and pressing it again the whole drift. */
  time?: number;
  onSeek?: (time?: number) => void;
}

export function DriftDays({ drift, utc, time, onSeek }: Props): ReactElement {
  const days = useDayWords(drift, utc);
  return (
    <View role="list" style={styles.days}>
      {days.map((day) => (
        <View key={day.time} role="listitem">
          <Card
            onPress={onSeek && (() => onSeek(day.time === time ? undefined : day.time))}
            style={[styles.day, day.time === time && styles.shown]}
          >
            <Text variant="caption">{day.period}</Text>
            <Text variant="heading">{day.headline}</Text>
            {day.details.map((detail) => (
              <Text key={detail} variant="caption">
                {detail}
              </Text>
            ))}
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: space.md },
  day: { borderWidth: 2, borderColor: palette.card, padding: space.lg - 2 },
  shown: { borderColor: palette.navy },
});
