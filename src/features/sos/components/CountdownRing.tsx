import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/shared/components/Text';
import { fonts, palette } from '@/shared/theme';

const STROKE = 14;
/** What the title, the buttons and the note need of the screen's height. */
const ROOM_FOR_THE_REST = 420;

interface Props {
  seconds: number;
  /** How much of the ring is left, from 1 to 0. */
  share: number;
}

export function CountdownRing({ seconds, share }: Props): ReactElement {
  const { t } = useTranslation();
  const size = Math.min(254, Math.max(120, useWindowDimensions().height - ROOM_FOR_THE_REST));
  const r = (size - STROKE) / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, stroke: palette.white, strokeWidth: STROKE, fill: 'none' };
  return (
    <View
      accessible
      role="timer"
      aria-label={t('sos.countdown.seconds', { seconds })}
      style={[styles.ring, { width: size, height: size }]}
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
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
