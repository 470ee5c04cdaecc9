import type { ColouredLayer } from '@domain/sea-layers';
import { SCALES } from '@domain/sea-scales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { radius } from '@/shared/theme';

export function Legend({ layer }: { layer: ColouredLayer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { marks, colours } = SCALES[layer];
  const figures = marks.map((mark) => format.number(mark, Number.isInteger(mark) ? 0 : 1));
  const label = t('sea.legend', { low: figures[0], high: figures.at(-1), unit: t(`sea.units.${layer}`) });
  return (
    <View accessible role="img" aria-label={label}>
      <View style={[styles.bar, { marginHorizontal: `${50 / marks.length}%` }]}>
        {colours.map((colour, band) => (
          <View key={band} style={[styles.share, { backgroundColor: `rgb(${colour.join()})` }]} />
        ))}
      </View>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <Text key={figure} variant="caption" centred maxFontSizeMultiplier={1.15} style={styles.figure}>
            {figure}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
  share: { flex: 1 },
  figures: { flexDirection: 'row' },
  figure: { flex: 1, fontSize: 12, lineHeight: 18 },
});
