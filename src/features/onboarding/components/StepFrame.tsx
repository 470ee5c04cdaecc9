import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { palette, radius, space } from '@/shared/theme';

/** On a shorter screen they would push the buttons out of view. */
const ROOM_FOR_RIPPLES = 660;

export interface StepProps {
  onDone: () => void;
}

interface Props {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
  /** The step's buttons. */
  children: ReactNode;
}

export function StepFrame({ icon: Icon, title, paragraphs, children }: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const ripple = height / fontScale >= ROOM_FOR_RIPPLES && styles.ring;
  return (
    <ScrollView contentContainerStyle={styles.step}>
      <View style={styles.picture}>
        <View style={ripple}>
          <View style={ripple}>
            <View style={[styles.ring, styles.core]}>
              <Icon size={52} strokeWidth={1.5} color={palette.cyan} />
            </View>
          </View>
        </View>
      </View>
      <Text variant="title" color={palette.white}>
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color={palette.mist}>
          {paragraph}
        </Text>
      ))}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: space.md, padding: space.xl, paddingTop: 0 },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 18, borderRadius: radius.pill, borderWidth: 1, borderColor: `${palette.cyan}33` },
  core: { backgroundColor: palette.navy },
  actions: { gap: space.sm, marginTop: space.lg },
});
