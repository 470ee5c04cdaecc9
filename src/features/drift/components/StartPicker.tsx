import { positionTextSchema } from '@domain/coordinates';
import type { LatLon } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import { useIsFocused } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chart } from '@/shared/chart';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { useNow } from '@/shared/hooks/useNow';
import { useWording } from '@/shared/i18n/useWording';
import { radius } from '@/shared/theme';
import { useOwnFix } from '@/store/usePositionStore';

import type { DriftForm } from '../hooks/useDriftForm';

/** Shows the form's start point on a chart, and sets it by a tap or from the phone's position. */
export function StartPicker({ form: { control, setValue } }: { form: DriftForm }): ReactElement {
  const { t, format } = useWording();
  const own = useOwnFix(useIsFocused());
  const now = useNow();
  const text = useWatch({ control, name: 'start' });
  const start = positionTextSchema.safeParse(text).data;
  const [tapped, setTapped] = useState<string>();

  function choose(position: LatLon): void {
    setValue('start', formatPosition(position), { shouldValidate: true });
  }

  return (
    <>
      <Text variant="caption">{t('drift.form.tapChart')}</Text>
      <View style={styles.chart}>
        <Chart
          accessibilityLabel={t('drift.form.chart')}
          own={own}
          markers={start ? [{ id: 'start', kind: 'incident', position: start }] : []}
          // The chart goes to a typed point, and stays still under a tap.
          fit={start && { key: text, points: text === tapped ? [] : [start] }}
          onPress={(position) => {
            setTapped(formatPosition(position));
            choose(position);
          }}
        />
      </View>
      {own && (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('drift.form.useOwn')}
          detail={format.age(now - own.at)}
          onPress={() => choose(own)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: 200, overflow: 'hidden', borderRadius: radius.card },
});
