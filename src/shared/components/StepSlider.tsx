import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { palette, touch } from '@/shared/theme';

interface Props {
  label: string;
  /** An integer from 0 to `maximumValue`. */
  value: number;
  /** What a screen reader announces for `value`. */
  valueText: string;
  maximumValue: number;
  onValueChange: (value: number) => void;
}

export function StepSlider({ label, value, valueText, maximumValue, onValueChange }: Props): ReactElement {
  // The native slider is not a View, so nothing maps aria-* props to their native equivalents.
  const accessibilityProps = Platform.select<object>({
    web: {
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': maximumValue,
      'aria-valuenow': value,
      'aria-valuetext': valueText,
    },
    default: { accessibilityLabel: label, accessibilityValue: { text: valueText } },
  });
  return (
    <Slider
      {...accessibilityProps}
      step={1}
      value={value}
      maximumValue={maximumValue}
      onValueChange={onValueChange}
      tapToSeek
      minimumTrackTintColor={palette.blue}
      maximumTrackTintColor={palette.mist}
      thumbTintColor={palette.navy}
      style={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    height: touch.regular,
    // Android's SeekBar is only as tall as its thumb. A row stretches it to the container's height.
    flexDirection: Platform.OS === 'android' ? 'row' : 'column',
  },
});
