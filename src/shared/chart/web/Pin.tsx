import { divIcon, type Marker, marker as leafletMarker } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import { formatPosition } from '@domain/notation';

import { touch } from '@/shared/theme';

import { markerRank } from '../looks';
import { MarkerSymbol } from '../MarkerSymbol';
import type { ChartMarker } from '../types';
import { place, type Placement } from './Shapes';

/** Leaflet adds a marker's height on the screen to its z-index, so ranks must lie further apart than that. */
const RANK_STEP = 10_000;
const LABEL_ROOM = 64;

export function Pin({ map, nearLon, ...marker }: ChartMarker & Placement): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const pin = useRef<Marker>(null);
  const pressable = marker.onPress !== undefined;
  const press = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    const icon = divIcon({ html: element, className: '', iconSize: [touch.regular, touch.regular] });
    const layer = leafletMarker(map.getCenter(), { icon, interactive: pressable, keyboard: pressable })
      .on('click', () => press())
      .on('keypress', ({ originalEvent: { key } }) => (key === 'Enter' || key === ' ') && press())
      .addTo(map);
    pin.current = layer;
    return () => void layer.remove();
  }, [map, element, pressable]);

  useEffect(() => {
    pin.current
      ?.setLatLng(place([marker.position], nearLon)[0])
      .setZIndexOffset(markerRank(marker) * RANK_STEP);
  });

  return createPortal(
    <View
      role="img"
      aria-label={marker.label ?? formatPosition(marker.position)}
      testID={`chart-marker-${marker.id}`}
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.centred}>
        <MarkerSymbol {...marker} />
      </View>
    </View>,
    element,
  );
}

const styles = StyleSheet.create({
  centred: {
    position: 'absolute',
    inset: -LABEL_ROOM,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
