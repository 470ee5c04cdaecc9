import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette } from '@/shared/theme';

import type { SeaLayers } from '../hooks/useSeaLayers';

/** What the layers in sight must not be taken for. */
export function Cautions({ coloured, colours, contours }: SeaLayers): ReactElement | null {
  const { t } = useTranslation();
  const { line } = useFormat();
  const lacksDepth = !contours?.loading && (contours?.shown?.coverage ?? 'none') === 'none';
  const cautions = line(
    (colours.shown?.demo || contours?.shown?.demo) && t('sea.demo'),
    coloured === 'tide' && t('sea.datum'),
    contours && t(lacksDepth ? 'sea.noDepth' : 'sea.depthCaution'),
  );
  if (!cautions) return null;
  return (
    <Text variant="label" color={palette.ochre} style={styles.cautions}>
      {cautions}
    </Text>
  );
}

const styles = StyleSheet.create({ cautions: { fontSize: 12, lineHeight: 15 } });
