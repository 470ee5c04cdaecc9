import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { radius, space, touch, typeScale } from '@/shared/theme';

import { MARKER_LOOKS } from './looks';
import type { ChartMarker } from './types';

const HALO = 20;
const LABEL_HEIGHT = typeScale.label.lineHeight;

/** The position is at this view's centre, so a label below is balanced by a blank above. */
export function MarkerSymbol({ kind, label, selected, onPress }: ChartMarker): ReactElement {
  const { size, fill, rim } = MARKER_LOOKS[kind];
  const haloed = selected || kind === 'own';
  return (
    <View collapsable={false} style={[styles.symbol, onPress && styles.target, !!label && styles.labelled]}>
      <View style={haloed && [styles.halo, { backgroundColor: `${fill}38` }]}>
        <View
          style={[
            styles.dot,
            { width: size, height: size, backgroundColor: fill, borderColor: rim },
            kind === 'waypoint' && styles.diamond,
          ]}
        />
      </View>
      {label ? (
        <Text variant="label" numberOfLines={1} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  target: { minWidth: touch.regular, minHeight: touch.regular },
  labelled: { paddingTop: LABEL_HEIGHT + 2 * space.xs },
  halo: { padding: HALO / 2, borderRadius: radius.pill },
  dot: { borderWidth: 3, borderRadius: radius.pill },
  diamond: { borderRadius: 4, transform: [{ rotate: '45deg' }] },
  label: {
    maxWidth: 160,
    paddingHorizontal: 6,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: 'rgba(255, 255, 255, 0.9)',
  },
});
