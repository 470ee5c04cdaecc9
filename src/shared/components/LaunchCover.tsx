import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { palette } from '@/shared/theme';

/** Continues the splash screen for the moment that reading the phone's own storage takes. */
export function LaunchCover(): ReactElement {
  return (
    <View testID="launching" style={styles.cover}>
      <Image aria-hidden source={require('@assets/images/splash.png')} style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.navy },
  mark: { width: 200, height: 200 },
});
