import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { haptics } from '@/shared/device/haptics';
import { palette, radius, space, touch } from '@/shared/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Props {
  label: string;
  /** A screen reader cannot hold, so it is asked this question. */
  confirm: { title: string; message?: string; label: string };
  onHeld: () => void;
  /** After a tap, which does nothing else. */
  onTap?: () => void;
  seconds?: number;
  /** Small and white, for a dark banner. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button for what spray or a pocket must not press: it acts only when held to the end. */
export function HoldButton({
  label,
  confirm,
  onHeld,
  onTap,
  seconds = 3,
  compact,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [holding, setHolding] = useState(false);
  const [asking, setAsking] = useState(false);
  const touched = useRef(false);
  const progress = useSharedValue(0);
  const filled = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  const finish = useEffectEvent(onHeld);

  useEffect(() => {
    if (!holding) return;
    progress.set(
      withTiming(1, { duration: seconds * 1000, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    haptics.tick();
    let held = 0;
    const timer = setInterval(() => {
      held += 1;
      if (held < seconds) return haptics.tick();
      clearInterval(timer);
      haptics.done();
      setHolding(false);
      finish();
    }, 1000);
    return () => {
      clearInterval(timer);
      progress.set(withTiming(0));
    };
  }, [holding, progress, seconds]);

  const ink = compact ? palette.white : palette.navy;
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('alarm.holdHint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => setAsking(true)}
        // A finger slides on a wet screen.
        pressRetentionOffset={touch.regular}
        onPressIn={() => {
          touched.current = true;
          setHolding(true);
        }}
        onPressOut={() => setHolding(false)}
        onLongPress={() => (touched.current = false)}
        onPress={() => {
          // A click with no touch before it comes from assistive technology.
          if (!touched.current) setAsking(true);
          else onTap?.();
          touched.current = false;
        }}
        style={[styles.button, compact && styles.compact, style]}
      >
        <Animated.View style={[styles.fill, { backgroundColor: ink }, filled]} />
        <Text variant={compact ? 'label' : 'heading'} color={ink} centred selectable={false}>
          {label}
        </Text>
      </Pressable>
      {asking && (
        <Dialog title={confirm.title} message={confirm.message} onCancel={() => setAsking(false)}>
          <Button
            label={confirm.label}
            onPress={() => {
              setAsking(false);
              onHeld();
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.emergency,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: palette.line,
  },
  compact: { minHeight: touch.regular, borderColor: palette.muted },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.25 },
});
