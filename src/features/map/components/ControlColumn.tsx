import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface Props {
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Controls that float on the chart. They scroll if they overflow, and touches below them reach the chart. */
export function ControlColumn({ style, contentStyle, children }: Props): ReactElement {
  return (
    <View style={[styles.column, style]}>
      <ScrollView
        persistentScrollbar
        bounces={false}
        style={styles.scrollView}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { pointerEvents: 'box-none' },
  scrollView: { flexGrow: 0 },
});
