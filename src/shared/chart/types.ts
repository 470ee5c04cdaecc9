import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LatLon } from '@domain/geo';

export interface ChartMarker {
  id: string;
  kind: 'incident' | 'attended' | 'ended' | 'test' | 'report' | 'vessel' | 'waypoint' | 'time' | 'own';
  position: LatLon;
  label?: string;
  selected?: boolean;
  onPress?: () => void;
}

export interface ChartLine {
  id: string;
  kind: 'track' | 'drift' | 'bearing';
  points: readonly LatLon[];
}

export interface ChartArea {
  id: string;
  points: readonly LatLon[];
}

/** A web-Mercator tile, counted from the north-west. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileSource {
  id: string;
  /** Changes whenever the pictures do. */
  version: number;
  /** Closer zooms enlarge this one's tiles. */
  maxZoom: number;
  /** The pictures' width in pixels. */
  tileSize: number;
  /** A phone reads each PNG from `folder/z/x/y`. It calls `load` only for the base, to have them written. */
  folder: string;
  /** Gives a file's address on a phone, an object URL for the chart to revoke on the web, or null for no tile. */
  load: (tile: Tile) => Promise<string | null>;
}

/** What is in sight. `east` exceeds `west`, so either may pass 180°. The world is 256 × 2^zoom points wide. */
export interface ChartView {
  north: number;
  south: number;
  west: number;
  east: number;
  zoom: number;
}

export interface Camera {
  centre: LatLon;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points at the chart's edges that a banner or sheet covers. */
export interface Inset {
  top?: number;
  bottom?: number;
}

export interface ChartHandle {
  centreOn: (position: LatLon) => void;
  frame: (points: readonly LatLon[]) => void;
}

export interface ChartProps {
  ref?: Ref<ChartHandle>;
  accessibilityLabel?: string;
  own?: (LatLon & { accuracyM?: number | null }) | null;
  markers?: readonly ChartMarker[];
  lines?: readonly ChartLine[];
  areas?: readonly ChartArea[];
  overlays?: readonly TileSource[];
  /** Framed once for each key, so that fresh data does not undo the user's panning. By default, `own`. */
  fit?: { key: string | number; points: readonly LatLon[] };
  inset?: Inset;
  interactive?: boolean;
  onPress?: (position: LatLon) => void;
  onViewChange?: (view: ChartView) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface Accuracy {
  centre: LatLon;
  metres: number;
}

export interface SurfaceHandle {
  moveTo: (camera: Camera) => void;
}

/** What the chart asks of a platform's map library. */
export interface SurfaceProps extends Required<
  Pick<ChartProps, 'markers' | 'lines' | 'areas' | 'interactive' | 'onViewChange'>
> {
  ref: Ref<SurfaceHandle>;
  size: Size;
  opening: Camera;
  /** From the bottom up. */
  sources: readonly TileSource[];
  accuracy: Accuracy | null;
  onPress: ChartProps['onPress'];
}
