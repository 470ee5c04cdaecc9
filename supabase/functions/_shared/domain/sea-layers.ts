export const FORECAST_LAYERS = [
  'wind',
  'current',
  'wave_height',
  'wave_period',
  'wave_energy',
  'tide',
  'temperature',
  'salinity',
  'oxygen',
  'chlorophyll',
] as const;
export type ForecastLayer = (typeof FORECAST_LAYERS)[number];

/** These do not change with time. The contours are apart from the colours, so that they can lie over a forecast. */
export const SEABED_LAYERS = ['depth', 'contours'] as const;
export type SeaLayer = ForecastLayer | (typeof SEABED_LAYERS)[number];
export type ColouredLayer = Exclude<SeaLayer, 'contours'>;

export function isForecast(layer: SeaLayer): layer is ForecastLayer {
  return layer !== 'depth' && layer !== 'contours';
}
