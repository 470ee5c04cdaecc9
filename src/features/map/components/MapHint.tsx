import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { floatingShadow, space, tones } from '@/shared/theme';

/** On a lower screen the title stands alone, to leave some chart between it and a layer's card. */
const ROOMY_HEIGHT = 640;

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

/** Something to put right before sailing, floating on the chart. */
export function MapHint({ icon: Icon, title, message, onPress }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Card onPress={onPress} style={styles.hint}>
      <Icon size={20} color={tones.warning.onSoft} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {height >= ROOMY_HEIGHT && (
          <Text variant="caption" color={tones.warning.onSoft}>
            {message}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    backgroundColor: tones.warning.soft,
    ...floatingShadow,
  },
  words: { flex: 1 },
});
