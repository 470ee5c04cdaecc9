import type { LatLon } from '@domain/geo';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayersButton, SeaPanel, useSeaLayers } from '@/features/sea';
import { TripControl, useOwnTrack } from '@/features/trips';
import { PassagePanel, useWaypointShapes } from '@/features/waypoints';
import { Chart, type ChartHandle } from '@/shared/chart';
import { IconButton } from '@/shared/components/IconButton';
import { space } from '@/shared/theme';
import { useOwnFix } from '@/store/usePositionStore';

import { ControlColumn } from '../components/ControlColumn';
import { OwnPosition } from '../components/OwnPosition';
import { PointSheet } from '../components/PointSheet';
import { ReadinessHint } from '../components/ReadinessHint';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const chart = useRef<ChartHandle>(null);
  const focused = useIsFocused();
  const fix = useOwnFix(focused);
  const sea = useSeaLayers(focused);
  const track = useOwnTrack(focused);
  const waypoints = useWaypointShapes(fix);
  const [tapped, setTapped] = useState<LatLon | null>(null);
  return (
    <View style={styles.screen}>
      <Chart
        ref={chart}
        accessibilityLabel={t('map.chart')}
        own={fix}
        overlays={sea.overlays}
        markers={
          tapped
            ? [...waypoints.markers, { id: 'tapped', kind: 'time', position: tapped, selected: true }]
            : waypoints.markers
        }
        lines={[...track, ...waypoints.lines]}
        {...waypoints.framing}
        onViewChange={(view) => {
          sea.onViewChange(view);
          waypoints.onViewChange(view);
        }}
        onPress={setTapped}
      />
      <View style={[StyleSheet.absoluteFill, styles.controls, { top: insets.top }]}>
        <View style={styles.top}>
          <ControlColumn style={styles.bannerColumn} contentStyle={styles.banners}>
            <TripControl />
            <OwnPosition fix={fix} />
            <ReadinessHint />
          </ControlColumn>
          <ControlColumn contentStyle={styles.buttons}>
            <IconButton
              floating
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
            <LayersButton />
            <IconButton
              floating
              icon={TriangleAlert}
              label={t('report.name')}
              onPress={() => navigation.navigate('ReportDanger')}
            />
            {fix && (
              <IconButton
                floating
                icon={LocateFixed}
                label={t('map.centre')}
                onPress={() => chart.current?.centreOn(fix)}
              />
            )}
          </ControlColumn>
        </View>
        <View style={styles.foot}>
          {waypoints.destination && (
            <PassagePanel destination={waypoints.destination} own={fix} compact={Boolean(sea.coloured)} />
          )}
          <SeaPanel sea={sea} />
        </View>
      </View>
      {tapped && <PointSheet position={tapped} onClose={() => setTapped(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { gap: space.xs, pointerEvents: 'box-none' },
  top: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  // Clear of the SOS button, which rises above the tab bar.
  foot: { marginHorizontal: space.lg, marginBottom: space.xxl, gap: space.sm, pointerEvents: 'box-none' },
  bannerColumn: { flex: 1 },
  banners: { gap: space.sm, padding: space.lg, paddingRight: space.md / 2 },
  buttons: { gap: space.md, padding: space.lg, paddingLeft: space.md / 2 },
});
