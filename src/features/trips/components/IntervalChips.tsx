import { TRIP_INTERVALS_S, type TripInterval } from '@domain/profile';
import { silentAfterS } from '@domain/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips } from '@/shared/components/Chips';
import { Text } from '@/shared/components/Text';
import { useWording } from '@/shared/i18n/useWording';
import { space } from '@/shared/theme';

interface Props {
  label: string;
  value: TripInterval;
  onChange: (interval: TripInterval) => void;
}

export function IntervalChips(props: Props): ReactElement {
  const { t, format } = useWording();
  const options = TRIP_INTERVALS_S.map((value) => ({ value, label: format.duration(value * 1000) }));
  return (
    <View style={styles.field}>
      <Chips {...props} options={options} />
      <Text variant="caption">
        {t('trip.intervalHint', { silence: format.duration(silentAfterS(props.value) * 1000) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
