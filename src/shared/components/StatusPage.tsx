import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_WIDTH, palette, space, type Tone, tones, touch } from '@/shared/theme';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { SosClearance } from './SosClearance';
import { Text } from './Text';

/** How an alert stands, always as a colour, an icon and words. */
export interface Headline {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
}

interface Props {
  headline: Headline;
  action?: { icon: LucideIcon; label: string; onPress: () => void };
  /** A button under the message, on the colour. */
  prompt?: ReactNode;
  onLeave: () => void;
  children: ReactNode;
}

/** An alert's full screen: a coloured band that says how it stands, over its facts and actions. */
export function StatusPage({ headline, action, prompt, onLeave, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const scroll = useRef<ScrollView>(null);
  const { tone, icon: Icon, title, message } = headline;
  const { solid: backgroundColor, onSolid: ink } = tones[tone];

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.page}>
      {focused && <StatusBar style={ink === palette.white ? 'light' : 'dark'} />}
      <View style={{ height: top, backgroundColor }} />
      <ScrollView ref={scroll} bounces={false} persistentScrollbar style={styles.scroll}>
        <View style={{ backgroundColor }}>
          <View style={[styles.column, styles.band]}>
            <View style={styles.tools}>
              <Icon size={30} color={ink} style={styles.mark} />
              {action && (
                <Button
                  variant="link"
                  {...action}
                  color={ink}
                  style={styles.action}
                  lettering={{ maxFontSizeMultiplier: 1.2 }}
                />
              )}
              <IconButton icon={ChevronDown} label={t('common.back')} color={ink} onPress={onLeave} />
            </View>
            <Text variant="title" aria-live="assertive" color={ink} maxFontSizeMultiplier={1.25}>
              {title}
            </Text>
            <Text variant="strong" color={ink} maxFontSizeMultiplier={1.5}>
              {message}
            </Text>
            {prompt ? <View style={styles.prompt}>{prompt}</View> : null}
          </View>
        </View>
        <View style={[styles.column, styles.body]}>{children}</View>
      </ScrollView>
      <SosClearance text={t('common.disclaimer')} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.white },
  scroll: { borderBottomWidth: 1, borderBottomColor: palette.line },
  column: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  band: { gap: space.xs, paddingHorizontal: 20, paddingTop: space.xs, paddingBottom: space.lg },
  tools: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md, marginBottom: -space.sm },
  mark: { flexShrink: 0, marginRight: 'auto' },
  action: { flexShrink: 1, minHeight: touch.regular, paddingHorizontal: space.sm },
  prompt: { marginTop: space.sm },
  body: { gap: space.md, padding: space.lg, paddingBottom: space.xs },
});
