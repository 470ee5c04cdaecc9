import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { palette, space, tones, touch } from '@/shared/theme';

import type { Headline } from './StatusPage';
import { Text } from './Text';

export interface AlertBanner extends Headline {
  id: string;
  onPress: () => void;
}

/** The way back to each open alert. It lies on the tab bar, and the SOS button rises into the last one. */
export function AlertBanners({ banners }: { banners: AlertBanner[] }): ReactElement | null {
  if (banners.length === 0) return null;
  return (
    <ScrollView bounces={false} style={styles.banners}>
      {banners.map(({ id, tone, icon: Icon, title, message, onPress }, index) => {
        const { solid: backgroundColor, onSolid: ink } = tones[tone];
        return (
          <Pressable
            key={id}
            role="button"
            onPress={() => onPress()}
            style={({ pressed }) => [
              styles.banner,
              { backgroundColor },
              index > 0 && styles.divided,
              index === banners.length - 1 && styles.last,
              pressed && styles.pressed,
            ]}
          >
            <Icon size={22} color={ink} />
            <View style={styles.words}>
              <Text variant="strong" color={ink} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              <Text variant="caption" color={ink} maxFontSizeMultiplier={1.4}>
                {message}
              </Text>
            </View>
            <ChevronRight size={20} color={ink} />
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, maxHeight: '35%' },
  banner: {
    minHeight: touch.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.white },
  last: { paddingBottom: space.xl + space.xs },
  words: { flex: 1 },
  pressed: { opacity: 0.8 },
});
