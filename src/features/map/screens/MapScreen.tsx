import { useIsFocused, useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chart, type ChartHandle } from '@/shared/chart';
import { IconButton } from '@/shared/components/IconButton';
import { space } from '@/shared/theme';
import { useOwnFix } from '@/store/usePositionStore';

import { OwnPosition } from '../components/OwnPosition';
import { ReadinessHint } from '../components/ReadinessHint';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const chart = useRef<ChartHandle>(null);
  const fix = useOwnFix(useIsFocused());
  return (
    <View style={styles.screen}>
      <Chart ref={chart} accessibilityLabel={t('map.chart')} own={fix} />
      <View style={[styles.top, { top: insets.top + space.lg }]}>
        <View style={styles.banners}>
          <OwnPosition fix={fix} />
          <ReadinessHint />
        </View>
        <View style={styles.buttons}>
          <IconButton
            floating
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          {fix && (
            <IconButton
              floating
              icon={LocateFixed}
              label={t('map.centre')}
              onPress={() => chart.current?.centreOn(fix)}
            />
          )}
          <IconButton
            floating
            icon={TriangleAlert}
            label={t('report.name')}
            onPress={() => navigation.navigate('ReportDanger')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  banners: { flex: 1, gap: space.sm, pointerEvents: 'box-none' },
  buttons: { gap: space.md, pointerEvents: 'box-none' },
});
