import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, tones } from '@/shared/theme';

import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  solid?: boolean;
  icon?: LucideIcon;
}

export function Badge({ label, tone, solid, icon: Icon }: Props): ReactElement {
  const ink = tones[tone][solid ? 'onSolid' : 'onSoft'];
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone][solid ? 'solid' : 'soft'] }]}>
      {Icon && <Icon size={14} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
