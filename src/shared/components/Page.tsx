import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PAGE_WIDTH, palette, space, touch } from '@/shared/theme';

import { Text } from './Text';
import { TitleBar } from './TitleBar';

interface Props {
  title?: string;
  /** An `IconButton` beside the title. */
  action?: ReactNode;
  /** A main tab: heavy title, no back arrow, and the tab bar below. */
  tab?: boolean;
  /** The children fill the page with no padding and scroll by themselves: a list, a chart. */
  fill?: boolean;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ title, action, tab, fill, footer, children }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.column} edges={tab ? ['top', 'left', 'right'] : undefined}>
        {tab ? (
          <View style={styles.tabTitle}>
            <Text variant="title" style={styles.grow}>
              {title}
            </Text>
            {action}
          </View>
        ) : (
          title !== undefined && <TitleBar title={title} action={action} />
        )}
        {fill ? (
          <View style={styles.grow}>{children}</View>
        ) : (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.white },
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  grow: { flex: 1 },
  tabTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touch.emergency,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
