import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette, space } from '@/shared/theme';

interface Props {
  children?: ReactNode;
  /** A second line. */
  below?: ReactNode;
}

export function DeskBar({ children, below }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="banner" style={[styles.bar, !!below && styles.twoLines]}>
      <View style={styles.line}>
        <LifeBuoy size={26} color={palette.cyan} />
        <Text variant="heading" role="heading" color={palette.white} style={styles.name}>
          {format.line(t('common.appName'), t('desk.title'))}
        </Text>
        {children}
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 20, paddingRight: space.sm, backgroundColor: palette.navy },
  twoLines: { paddingBottom: space.sm },
  line: { minHeight: 60, flexDirection: 'row', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1, marginHorizontal: space.md },
});
