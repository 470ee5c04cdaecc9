import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, space } from '@/shared/theme';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a page or list that has nothing to show: empty, locked, offline or failed. */
export function BlankState({ icon: Icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon size={32} color={palette.navy} />
      </View>
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      <Text color={palette.muted} centred style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: { padding: 20, marginBottom: space.sm, borderRadius: radius.pill, backgroundColor: palette.card },
  message: { maxWidth: 360 },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
