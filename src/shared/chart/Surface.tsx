import Constants from 'expo-constants';
import { Fragment, type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';

import { regionOf, toLatLng, viewOf } from './phone/region';
import { AccuracyCircle, Area, Line, Pin } from './phone/Shapes';
import { useTileFiles } from './phone/useTileFiles';
import { MAX_ZOOM, viewFrom } from './projection';
import type { Camera, ChartView, SurfaceProps, TileSource } from './types';

const GLIDE_MS = 300;

/** Android's map view crashes in a build with no Maps key, even with Google's own map hidden. */
export function canShowSurface(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

/**
 * A React key for an overlay that is drawn above `sourcesBelow`. MapKit ignores `zIndex` and draws the last
 * overlay mounted on top, so on iOS an overlay must remount whenever a tile source below it does.
 */
function getStackingKey(sourcesBelow: readonly TileSource[]): string {
  return Platform.OS === 'ios' ? sourcesBelow.map(({ folder }) => folder).join() : '';
}

export function Surface({
  ref,
  size,
  opening,
  sources,
  markers,
  lines,
  areas,
  accuracy,
  interactive,
  onPress,
  onViewChange,
}: SurfaceProps): ReactElement {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(opening, size));
  /** Where to go once the map is ready, and null from then on. */
  const waiting = useRef<Camera | null>(opening);
  const [view, setView] = useState<ChartView>();
  const revision = useTileFiles(sources[0], view);
  const versions = sources.map(({ version }) => version);

  function glide(camera: Camera, duration: number): void {
    // Apple's camera has no zoom, and Android throws when given a region before its first layout.
    if (Platform.OS === 'ios') map.current?.animateToRegion(regionOf(camera, size), duration);
    else map.current?.animateCamera({ center: toLatLng(camera.centre), zoom: camera.zoom }, { duration });
  }

  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      if (waiting.current) waiting.current = camera;
      else glide(camera, GLIDE_MS);
    },
  }));

  function settle(inSight: ChartView): void {
    setView(inSight);
    onViewChange(inSight);
  }

  function start(): void {
    const camera = waiting.current;
    if (!camera) return;
    waiting.current = null;
    glide(camera, 0);
    settle(viewFrom(camera, size));
  }

  return (
    <MapView
      ref={map}
      testID="chart-map"
      style={[StyleSheet.absoluteFill, !interactive && styles.still]}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={start}
      onRegionChangeComplete={(region) => settle(viewOf(region, size))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {sources.map(({ id, folder, tileSize, maxZoom }, index) => (
        <UrlTile
          key={`${folder} ${getStackingKey(sources.slice(0, index))}`}
          testID={`chart-tiles-${id}`}
          // Offline, nothing is fetched from this address, but a change in it has the files read again.
          // On iOS that also lifts a layer over the others, so those above it change with it, in order.
          urlTemplate={`${folder}/{z}/{x}/{y}?${[revision, ...versions.slice(0, index + 1)].join('-')}`}
          tileCachePath={folder}
          offlineMode
          tileSize={tileSize}
          maximumNativeZ={maxZoom}
          shouldReplaceMapContent={index === 0}
          // Android's polygons stay at zero.
          zIndex={index - sources.length}
        />
      ))}
      <Fragment key={getStackingKey(sources)}>
        {accuracy && <AccuracyCircle {...accuracy} />}
        {areas.map((area) => (
          <Area key={area.id} {...area} />
        ))}
        {lines.map((line) => (
          <Line key={line.id} {...line} />
        ))}
      </Fragment>
      {markers.map((marker) => (
        <Pin key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
