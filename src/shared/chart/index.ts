export { seasInView } from './base/seas';
export { Chart } from './Chart';
export { tilesInView } from './projection';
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
