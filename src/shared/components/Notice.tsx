import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, tones } from '@/shared/theme';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  /** Amber by default: red is kept for a real emergency. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** A message within a page: a failed save, a missing permission, a hint. */
export function Notice({ message, title, tone = 'warning', icon, action }: Props): ReactElement {
  const { soft, onSoft } = tones[tone];
  const urgent = tone === 'warning' || tone === 'danger';
  const Icon = icon ?? (urgent ? TriangleAlert : Info);
  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.notice, { backgroundColor: soft }]}>
      <View style={styles.line}>
        <Icon size={20} color={onSoft} />
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" color={onSoft}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={onSoft}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="light" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.button },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
