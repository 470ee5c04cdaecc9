import type { ReactElement } from 'react';
import { Circle, type MapPolygonProps, Marker, Polygon, Polyline } from 'react-native-maps';

import { splitLine, splitRing } from '@domain/mercator';

import { markerRank, SHAPE_LOOKS, type ShapeLook } from '../looks';
import { MarkerSymbol } from '../MarkerSymbol';
import type { Accuracy, ChartArea, ChartLine, ChartMarker } from '../types';
import { toLatLng } from './region';

const CENTRE = { x: 0.5, y: 0.5 };

function drawnAs({ colour, width, dash, fill }: ShapeLook): Omit<MapPolygonProps, 'coordinates' | 'onPress'> {
  return { strokeColor: colour, strokeWidth: width, lineDashPattern: dash, fillColor: fill };
}

export function Line({ id, kind, points }: ChartLine): ReactElement[] {
  return splitLine(points).map((piece, index) => (
    <Polyline
      key={index}
      testID={`chart-line-${id}`}
      coordinates={piece.map(toLatLng)}
      zIndex={1}
      {...drawnAs(SHAPE_LOOKS[kind])}
    />
  ));
}

export function Area({ id, points }: ChartArea): ReactElement[] {
  return splitRing(points).map((ring, index) => (
    <Polygon
      key={index}
      testID={`chart-area-${id}`}
      coordinates={ring.map(toLatLng)}
      {...drawnAs(SHAPE_LOOKS.area)}
    />
  ));
}

export function AccuracyCircle({ centre, metres }: Accuracy): ReactElement {
  return (
    <Circle
      testID="chart-accuracy"
      center={toLatLng(centre)}
      radius={metres}
      {...drawnAs(SHAPE_LOOKS.accuracy)}
    />
  );
}

export function Pin(marker: ChartMarker): ReactElement {
  return (
    <Marker
      // Android shows a snapshot of the symbol, so a new look needs a new marker.
      key={[marker.kind, marker.label, marker.selected].join()}
      testID={`chart-marker-${marker.id}`}
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.position)}
      anchor={CENTRE}
      zIndex={markerRank(marker)}
      onPress={() => marker.onPress?.()}
    >
      <MarkerSymbol {...marker} />
    </Marker>
  );
}
