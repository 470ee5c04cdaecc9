import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { palette, space, touch } from '@/shared/theme';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of whatever is beside the chart. Its title stays in sight, and so does its main action. */
export function Panel({ title, subtitle, onBack, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={title} style={styles.grow}>
      <View style={[styles.head, onBack && styles.withBack]}>
        {onBack && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />}
        <View style={styles.grow}>
          <Text variant="title" style={styles.title}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  head: {
    minHeight: touch.emergency,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  withBack: { paddingLeft: space.xs },
  title: { fontSize: 22, lineHeight: 28 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
});
