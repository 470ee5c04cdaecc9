import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { worldX, worldY } from '@domain/mercator';

import { fakeDisk } from '../../dev/device/expo-file-system';

export function setMapsKey(hasAndroidMapsKey: boolean) {
  Object.assign(Constants.expoConfig, { extra: { hasAndroidMapsKey } });
}

/** Does what the platform does once a chart is mounted. */
export function layOutChart() {
  const map = screen.getByTestId('chart-map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  fireEvent(map, 'mapReady');
}

/** The file that the native map would read for a position, in the layer whose id starts so. */
export function tileFile(layer: string, { lat, lon }, z: number) {
  const { tileCachePath } = screen.getByTestId(new RegExp(`^chart-tiles-${layer}`)).props;
  const [x, y] = [worldX(lon), worldY(lat)].map((share) => Math.floor(share * 2 ** z));
  return fakeDisk.files.get(`${tileCachePath}/${z}/${x}/${y}`);
}
