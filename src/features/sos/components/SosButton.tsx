import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { SOS_BUTTON_SIZE } from '@/shared/components/SosClearance';
import { Text } from '@/shared/components/Text';
import { showOwnAlert } from '@/shared/navigation/show-own-alert';
import { floatingShadow, fonts, palette, radius, touch } from '@/shared/theme';
import { isLive } from '@/store/own-alert';
import { useSosStore } from '@/store/useSosStore';

import { sos } from '../service';

interface Props {
  /** The size for a title bar. */
  small?: boolean;
}

/** Always a real SOS. While one is open, it returns to that. */
export function SosButton({ small }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useSosStore(({ emergency }) => emergency !== null && isLive(emergency));
  return (
    <Pressable
      role="button"
      accessibilityHint={t(open ? 'sos.returnHint' : 'sos.buttonHint')}
      pressRetentionOffset={touch.regular}
      onPress={() => {
        sos.press();
        navigation.dispatch(showOwnAlert({ kind: 'sos' }));
      }}
      style={({ pressed }) => [styles.button, small ? styles.small : styles.big, pressed && styles.pressed]}
    >
      <Text
        color={palette.white}
        allowFontScaling={false}
        selectable={false}
        style={[styles.letters, small && styles.smallLetters]}
      >
        {t('sos.button')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.red,
  },
  big: {
    width: SOS_BUTTON_SIZE,
    height: SOS_BUTTON_SIZE,
    borderWidth: 4,
    borderColor: palette.white,
    ...floatingShadow,
  },
  small: { width: touch.regular, height: touch.regular },
  pressed: { transform: [{ scale: 0.92 }] },
  letters: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28 },
  smallLetters: { fontSize: 14 },
});
