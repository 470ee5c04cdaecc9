import { KNOTS_PER_MS } from '../domain/geo.ts';
import type { SeaLayer } from '../domain/sea-layers.ts';
import type { Query } from '../sea/excerpt.ts';
import type { Field } from '../sea/fields.ts';
import type { Grid } from '../sea/grid.ts';
import { waveEnergy } from '../sea/point.ts';
import { loadField, type Snapshot } from '../sea/sampler.ts';

/** One layer at one instant. */
export interface Gauge {
  /** In the legend's units. NaN is missing. */
  value(lat: number, lon: number): number;
  /** Where the air, the water or the waves are going, in radians clockwise from north. */
  heading(lat: number, lon: number): number | null;
  /** Whether demo data has given any of the answers so far. */
  usedDemo(): boolean;
}

function fieldsOf(layer: SeaLayer): Field[] {
  if (layer === 'wave_energy') return ['wave_height', 'wave_direction', 'wave_period', 'wave_energy_period'];
  if (layer === 'wave_height' || layer === 'wave_period') return [layer, 'wave_direction'];
  return [layer === 'contours' ? 'depth' : layer];
}

function read(field: Snapshot, lat: number, lon: number): number | null {
  return field.sample(lat, lon) ? field.u : null;
}

export async function openGauge(grids: Grid[], layer: SeaLayer, query: Query): Promise<Gauge> {
  const fields = await Promise.all(
    fieldsOf(layer).map(async (field) => (await loadField(grids, field, query)).at(query.from)),
  );
  const [main, wavesFrom, peakPeriod, energyPeriod] = fields;
  const flows = layer === 'wind' || layer === 'current';
  const vector: Snapshot | undefined = flows ? main : wavesFrom;
  return {
    value(lat, lon) {
      if (!main.sample(lat, lon)) return NaN;
      if (flows) return Math.sqrt(main.u ** 2 + main.v ** 2) * KNOTS_PER_MS;
      if (layer !== 'wave_energy') return main.u;
      return waveEnergy(main.u, read(peakPeriod, lat, lon), read(energyPeriod, lat, lon)) ?? NaN;
    },
    heading(lat, lon) {
      if (!vector?.sample(lat, lon) || (vector.u === 0 && vector.v === 0)) return null;
      return Math.atan2(vector.u, vector.v) + (flows ? 0 : Math.PI);
    },
    usedDemo: () => fields.some(({ used }) => used.some(({ demo }) => demo)),
  };
}
