import type { LatLng, Region } from 'react-native-maps';

import type { LatLon } from '@domain/geo';

import { viewFrom, zoomOf } from '../projection';
import type { Camera, ChartView, Size } from '../types';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function regionOf(camera: Camera, size: Size): Region {
  const { north, south, west, east } = viewFrom(camera, size);
  return {
    latitude: (north + south) / 2,
    longitude: camera.centre.lon,
    latitudeDelta: north - south,
    // Android takes a region by its corners, which would meet or pass each other round the world.
    longitudeDelta: Math.min(east - west, 359),
  };
}

export function viewOf(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  size: Size,
): ChartView {
  // Across 180° Android subtracts the corners' longitudes as they stand.
  const width = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    north: latitude + latitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    west: longitude - width / 2,
    east: longitude + width / 2,
    zoom: zoomOf(width, size.width),
  };
}
