import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LatLon } from '@domain/geo';

import { BlankState } from '@/shared/components/BlankState';
import { Text } from '@/shared/components/Text';
import { palette, radius, space, tones } from '@/shared/theme';

import { SEA_COLOUR } from './base/paint';
import { useBaseTiles } from './base/useBaseTiles';
import { cameraAround, cameraOn, HOME_ZOOM, MIN_ZOOM } from './projection';
import { canShowSurface, Surface } from './Surface';
import type { Camera, ChartProps, Size, SurfaceHandle } from './types';

const ATLANTIC: Camera = { centre: { lat: 15, lon: -45 }, zoom: MIN_ZOOM };

export function Chart({
  ref,
  accessibilityLabel,
  own,
  markers = [],
  lines = [],
  areas = [],
  overlays = [],
  fit,
  inset,
  interactive = true,
  onPress,
  onViewChange,
  style,
  testID,
}: ChartProps): ReactElement {
  const { t } = useTranslation();
  const base = useBaseTiles();
  const surface = useRef<SurfaceHandle>(null);
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const size = measured ?? window;

  const subject = fit ?? { key: 'own', points: own ? [own] : [] };
  const [opening] = useState(() =>
    subject.points.length > 0 ? cameraAround(subject.points, size, inset) : ATLANTIC,
  );
  const zoom = useRef(opening.zoom);

  function frame(points: readonly LatLon[]): void {
    if (points.length > 0) surface.current?.moveTo(cameraAround(points, size, inset));
  }
  useImperativeHandle(ref, () => ({
    frame,
    centreOn: (position) =>
      surface.current?.moveTo(cameraOn(position, Math.max(zoom.current, HOME_ZOOM), inset)),
  }));

  const frameSubject = useEffectEvent(() => frame(subject.points));
  const framingKey = measured && subject.points.length > 0 ? subject.key : null;
  useEffect(() => {
    if (framingKey !== null) frameSubject();
  }, [framingKey]);

  if (!canShowSurface()) {
    return (
      <View testID={testID} style={[styles.chart, styles.absent, style]}>
        <BlankState icon={MapIcon} title={t('chart.noKey.title')} message={t('chart.noKey.message')} />
      </View>
    );
  }
  return (
    <View
      role="group"
      aria-label={accessibilityLabel ?? t('chart.label')}
      testID={testID}
      style={[styles.chart, style]}
      // A screen hidden behind another measures nothing, and should come back as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.width * layout.height > 0 && setMeasured(layout)}
    >
      <Surface
        ref={surface}
        size={size}
        opening={opening}
        sources={[base.source, ...overlays]}
        markers={own ? [...markers, { id: 'own', kind: 'own', position: own }] : markers}
        accuracy={own?.accuracyM ? { centre: own, metres: own.accuracyM } : null}
        lines={lines}
        areas={areas}
        interactive={interactive}
        onPress={onPress}
        onViewChange={(view) => {
          zoom.current = view.zoom;
          onViewChange?.(view);
        }}
      />
      <View style={styles.foot}>
        {base.failed && (
          <Text variant="label" role="status" color={tones.warning.onSoft} style={styles.failure}>
            {t('chart.noCoast')}
          </Text>
        )}
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.credit}>
          {t('chart.credit')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, overflow: 'hidden', backgroundColor: SEA_COLOUR },
  absent: { backgroundColor: palette.card },
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'flex-end', pointerEvents: 'none' },
  failure: {
    margin: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    backgroundColor: tones.warning.soft,
  },
  credit: {
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderTopLeftRadius: radius.badge,
    fontSize: 10,
    lineHeight: 16,
    backgroundColor: 'rgba(255, 255, 255, 0.7)',
  },
});
