import { Component, createElement, type ReactElement } from 'react';
import { View } from 'react-native';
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

export { View as Circle, View as Marker, View as Polygon, View as Polyline, View as UrlTile };
