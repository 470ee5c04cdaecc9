import type { LatLon } from '@domain/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { space } from '@/shared/theme';

import { Chart } from './Chart';
import type { ChartHandle, ChartMarker } from './types';

interface Props {
  /** In the order sailed. */
  points: readonly LatLon[];
  /** Where the boat is, or where it finished. */
  end: Pick<ChartMarker, 'kind' | 'position' | 'label'>;
  /** The whole track is framed again whenever this changes. */
  frameKey?: string;
  style?: StyleProp<ViewStyle>;
}

export function TrackChart({ points, end, frameKey = '', style }: Props): ReactElement {
  const { t } = useTranslation();
  const chart = useRef<ChartHandle>(null);
  const whole = [...points, end.position];
  return (
    <View style={style}>
      <Chart
        ref={chart}
        accessibilityLabel={t('chart.track.label')}
        lines={[{ id: 'track', kind: 'track', points }]}
        markers={[
          { id: 'start', kind: 'time', position: whole[0] },
          { id: 'end', ...end },
        ]}
        inset={{ top: space.xxl }}
        fit={{ key: frameKey, points: whole }}
      />
      <View style={styles.buttons}>
        <IconButton
          floating
          icon={Maximize}
          label={t('chart.track.whole')}
          onPress={() => chart.current?.frame(whole)}
        />
        <IconButton
          floating
          icon={LocateFixed}
          label={t('chart.track.end')}
          onPress={() => chart.current?.centreOn(end.position)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: space.sm, right: space.sm, flexDirection: 'row', gap: space.sm },
});
