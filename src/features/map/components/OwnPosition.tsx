import { formatPosition } from '@domain/notation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import type { DeviceFix } from '@/shared/device/fix';
import { useNow } from '@/shared/hooks/useNow';
import { useFormat } from '@/shared/i18n/useFormat';
import { floatingShadow, palette, radius, space, touch } from '@/shared/theme';

export function OwnPosition({ fix }: { fix: DeviceFix | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  return (
    <View style={styles.plate}>
      <Text variant="label">{fix ? formatPosition(fix) : t('common.noPosition')}</Text>
      {fix && (
        <Text variant="caption">
          {format.line(format.age(now - fix.at), fix.accuracyM !== null && format.accuracy(fix.accuracyM))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: touch.regular,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: palette.white,
    ...floatingShadow,
  },
});
