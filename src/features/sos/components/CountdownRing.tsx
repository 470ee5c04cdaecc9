import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/shared/components/Text';
import { fonts, palette } from '@/shared/theme';

const LARGEST = 254;
const SMALLEST = 72;

interface Props {
  seconds: number;
  /** How much of the ring is left, from 1 to 0. */
  share: number;
}

/** Takes the height that is left over, so that large text pushes no button off the screen. */
export function CountdownRing({ seconds, share }: Props): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState(SMALLEST);
  const strokeWidth = size / 18;
  const r = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, stroke: palette.white, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="timer"
      aria-label={t('sos.countdown.seconds', { seconds })}
      onLayout={({ nativeEvent }) => setSize(Math.max(SMALLEST, nativeEvent.layout.height))}
      style={styles.ring}
    >
      <View style={styles.fromTheTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={0.25} />
          <Circle {...circle} strokeLinecap="round" strokeDasharray={[length * share, length]} />
        </Svg>
      </View>
      <Text
        color={palette.white}
        allowFontScaling={false}
        selectable={false}
        style={{ fontFamily: fonts.heavy, fontSize: size * 0.43, lineHeight: size * 0.52 }}
      >
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    height: SMALLEST,
    maxHeight: LARGEST,
    flexGrow: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
