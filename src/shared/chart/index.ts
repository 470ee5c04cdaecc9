export { seasInView } from './base/seas';
export { removeBaseTiles } from './base/source';
export { Chart } from './Chart';
export { markersInSight } from './markers-in-sight';
export { PositionPicker } from './PositionPicker';
export { getSurroundings, tilesInView } from './projection';
export { TrackChart } from './TrackChart';
export type {
  ChartArea,
  ChartHandle,
  ChartLine,
  ChartMarker,
  ChartProps,
  ChartView,
  Tile,
  TileSource,
} from './types';
