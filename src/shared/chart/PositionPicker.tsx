import { positionTextSchema } from '@domain/coordinates';
import type { LatLon } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import type { DeviceFix } from '@/shared/device/fix';
import { useNow } from '@/shared/hooks/useNow';
import { useWording } from '@/shared/i18n/useWording';
import { radius } from '@/shared/theme';

import { Chart } from './Chart';
import type { ChartMarker } from './types';

interface Props {
  chartLabel: string;
  kind: ChartMarker['kind'];
  /** What the form's position field holds. */
  text: string;
  own: DeviceFix | null;
  onChoose: (position: LatLon) => void;
}

/** Shows a form's position on a chart, and sets it by a tap or from the phone's own. */
export function PositionPicker({ chartLabel, kind, text, own, onChoose }: Props): ReactElement {
  const { t, format } = useWording();
  const now = useNow();
  const chosen = positionTextSchema.safeParse(text).data;
  const [tapped, setTapped] = useState<string>();
  return (
    <>
      <Text variant="caption">{t('coordinates.tapChart')}</Text>
      <View style={styles.chart}>
        <Chart
          accessibilityLabel={chartLabel}
          own={own}
          markers={chosen ? [{ id: 'chosen', kind, position: chosen }] : []}
          // The chart goes to a typed point, and stays still under a tap.
          fit={chosen && { key: text, points: text === tapped ? [] : [chosen] }}
          onPress={(position) => {
            setTapped(formatPosition(position));
            onChoose(position);
          }}
        />
      </View>
      {own && (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('coordinates.useOwn')}
          detail={format.age(now - own.at)}
          onPress={() => onChoose(own)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: 200, overflow: 'hidden', borderRadius: radius.card },
});
