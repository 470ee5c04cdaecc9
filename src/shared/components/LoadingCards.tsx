import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/shared/theme';

import { Card } from './Card';

interface Props {
  count?: number;
}

/** The skeleton of a list of cards. */
export function LoadingCards({ count = 3 }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.list}>
          <View style={[styles.bar, styles.short]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  bar: { width: '80%', height: 14, borderRadius: radius.badge, backgroundColor: palette.line },
  short: { width: '45%' },
});
