import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { floatingShadow, PAGE_WIDTH, palette, radius, space } from '@/shared/theme';

import type { SeaLayers } from '../hooks/useSeaLayers';
import { useTimeNames } from '../hooks/useTimeNames';
import { Cautions } from './Cautions';
import { FrameNotes } from './FrameNotes';
import { Legend } from './Legend';
import { TimeControls } from './TimeControls';

/** The card at the foot of the chart, while a layer is on: its time, its legend and its playback. */
export function SeaPanel({ sea }: { sea: SeaLayers }): ReactElement | null {
  const { t } = useTranslation();
  const { line } = useFormat();
  const names = useTimeNames();
  const { coloured, colours, timeline } = sea;
  if (!coloured) return null;
  const timed = coloured !== 'depth';
  return (
    <View style={styles.panel}>
      <FrameNotes {...sea} />
      <View style={styles.card}>
        <View style={styles.heading}>
          {timed && (
            <Text variant="strong" testID="sea-time">
              {names.moment(colours.shown?.time ?? timeline.times[timeline.step])}
            </Text>
          )}
          <Text variant="caption" style={styles.name}>
            {line(t(`sea.layers.${coloured}`), t(`sea.units.${coloured}`))}
          </Text>
        </View>
        {timed && <TimeControls {...timeline} />}
        <View>
          <Legend layer={coloured} />
          <Cautions {...sea} />
        </View>
        {colours.loading && (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.navy} style={styles.spinner} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  card: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    ...floatingShadow,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
  spinner: {
    position: 'absolute',
    top: -space.xxl,
    right: 0,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.white,
  },
});
