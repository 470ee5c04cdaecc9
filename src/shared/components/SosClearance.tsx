import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_WIDTH, palette, space } from '@/shared/theme';

import { Text } from './Text';

/** The SOS button's diameter. It stands on the foot of the tab bar. */
export const SOS_BUTTON_SIZE = 84;

interface Props {
  text: string;
  onColour?: boolean;
}

/** Holds words where the SOS button was, so that a second tap there presses nothing. */
export function SosClearance({ text, onColour }: Props): ReactElement {
  const marginBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  return (
    <View style={[styles.clearance, { marginBottom }]}>
      <Text
        variant={onColour ? 'body' : 'caption'}
        color={onColour ? palette.white : undefined}
        centred
        selectable={false}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clearance: {
    minHeight: SOS_BUTTON_SIZE + space.xs,
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
});
