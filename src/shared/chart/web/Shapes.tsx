import {
  circle,
  type LatLngTuple,
  type Map as LeafletMap,
  type PathOptions,
  polygon,
  polyline,
} from 'leaflet';
import { useEffect } from 'react';

import type { LatLon } from '@domain/geo';
import { unroll } from '@domain/mercator';

import { SHAPE_LOOKS, type ShapeLook } from '../looks';
import type { Accuracy, ChartArea, ChartLine } from '../types';

export interface Placement {
  map: LeafletMap;
  /** Leaflet repeats the world sideways but draws each shape once: in the copy beside this longitude. */
  nearLon: number;
}

export function place(points: readonly LatLon[], nearLon: number): LatLngTuple[] {
  return unroll(points, nearLon).map(({ lat, lon }) => [lat, lon]);
}

function drawnAs({ colour, width, dash, fill }: ShapeLook): PathOptions {
  return {
    color: colour,
    weight: width,
    dashArray: dash,
    fillColor: fill,
    fillOpacity: 1,
    interactive: false,
  };
}

export function Line({ map, nearLon, kind, points }: ChartLine & Placement): null {
  useEffect(() => {
    const layer = polyline(place(points, nearLon), drawnAs(SHAPE_LOOKS[kind])).addTo(map);
    return () => void layer.remove();
  }, [map, nearLon, kind, points]);
  return null;
}

export function Area({ map, nearLon, points }: ChartArea & Placement): null {
  useEffect(() => {
    const layer = polygon(place(points, nearLon), drawnAs(SHAPE_LOOKS.area)).addTo(map).bringToBack();
    return () => void layer.remove();
  }, [map, nearLon, points]);
  return null;
}

export function AccuracyCircle({ map, nearLon, centre: { lat, lon }, metres }: Accuracy & Placement): null {
  useEffect(() => {
    const [middle] = place([{ lat, lon }], nearLon);
    const layer = circle(middle, { ...drawnAs(SHAPE_LOOKS.accuracy), radius: metres }).addTo(map);
    return () => void layer.remove();
  }, [map, nearLon, lat, lon, metres]);
  return null;
}
