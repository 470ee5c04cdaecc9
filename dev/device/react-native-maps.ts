import { Component, createElement, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { Camera, MapViewProps, Region } from 'react-native-maps';

/** Where the chart last sent the map: a region on iOS, a camera on Android. */
export const fakeMap: { destination?: Region | Partial<Camera> } = {};

/** Plain views that keep their props. The map becomes ready only when a test fires `mapReady`. */
export default class MapView extends Component<MapViewProps> {
  animateToRegion(region: Region): void {
    fakeMap.destination = region;
  }

  animateCamera(camera: Partial<Camera>): void {
    fakeMap.destination = camera;
  }

  render(): ReactElement {
    return createElement(View, this.props);
  }
}

interface OverlayProps {
  testID: string;
  zIndex?: number;
}

/** In mount order. */
const mountedOverlays = new Set<Overlay>();

class Overlay extends Component<OverlayProps> {
  componentDidMount(): void {
    mountedOverlays.add(this);
  }

  componentWillUnmount(): void {
    mountedOverlays.delete(this);
  }

  render(): ReactElement {
    return createElement(View, this.props);
  }
}

/** The overlays' test IDs from bottom to top: by mount order in MapKit, and by `zIndex` in Google Maps. */
export function getOverlayOrder(): string[] {
  const overlays = [...mountedOverlays].map(({ props }) => props);
  if (Platform.OS === 'android') overlays.sort((a, b) => (a.zIndex ?? 0) - (b.zIndex ?? 0));
  return overlays.map(({ testID }) => testID);
}

export { Overlay as Circle, View as Marker, Overlay as Polygon, Overlay as Polyline, Overlay as UrlTile };
