// Invented but plausible conditions off western Iberia: a northerly that freshens and backs every few days,
// upwelling along the shelf, eddies offshore, a north-westerly swell and a half-daily tide.
import type { Field } from '../../supabase/functions/_shared/sea/fields.ts';

const { sin, cos, exp, tanh, PI } = Math;

export interface Place {
  lat: number;
  lon: number;
  /** From the coast; negative on land. */
  km: number;
}

export interface Weather {
  /** Nodes along each side of the area. */
  side: number;
  /** Hours between steps; none for what does not change. */
  stepHours?: number;
  coversLand?: boolean;
  /** `hour` counts from the epoch, so that each day's set carries on from the last. */
  at(place: Place, hour: number): number[];
}

const cycle = (hour: number, periodHours: number): number => (2 * PI * hour) / periodHours;
const towards = (degrees: number, size: number): number[] => [
  size * sin((degrees * PI) / 180),
  size * cos((degrees * PI) / 180),
];

/** From 0 in the open ocean to about 1 in the cold, rich filaments that leave the coast. */
function upwelling({ lat, lon, km }: Place, hour: number): number {
  return (
    exp(-km / (55 + 28 * sin(5 * lat + 2 * lon + cycle(hour, 260)))) * (0.8 + 0.2 * sin(cycle(hour, 130)))
  );
}

const swell = ({ lat, lon }: Place, hour: number): number => sin(cycle(hour, 110) + 0.3 * (lat - lon));

export const WEATHER: Partial<Record<Field, Weather>> = {
  wind: {
    side: 25,
    stepHours: 3,
    coversLand: true,
    at: ({ lat, lon, km }, hour) =>
      towards(
        188 + 24 * sin(cycle(hour, 170) + 0.35 * lon) + 5 * (lat - 42),
        (7.5 + 3.5 * sin(cycle(hour, 130) - 0.45 * lon + 0.3 * lat) + 0.8 * sin(cycle(hour - 10, 24))) *
          (0.75 + 0.25 * tanh(km / 25)),
      ),
  },
  current: {
    side: 61,
    stepHours: 3,
    at({ lat, lon, km }, hour) {
      const [x, y] = [3.1 * lon + cycle(hour, 900), 4.2 * lat];
      const eddy = 0.2 * tanh(km / 90);
      const shelf = exp(-km / 45);
      const tide = cycle(hour, 12.42);
      return [
        -eddy * sin(x) * cos(y) + shelf * (0.07 * cos(tide) - 0.04),
        eddy * cos(x) * sin(y) + shelf * (0.12 * sin(tide) - 0.14) - 0.03,
      ];
    },
  },
  wave_height: {
    side: 46,
    stepHours: 3,
    at: (place, hour) => [
      (2.3 + 1.1 * swell(place, hour) + 0.12 * (place.lat - 42)) * (1 - 0.6 * exp(-place.km / 18)),
    ],
  },
  wave_direction: {
    side: 31,
    stepHours: 6,
    at: (place, hour) =>
      towards(312 + 20 * sin(cycle(hour, 190) + 0.2 * place.lat) - 28 * exp(-place.km / 25), 1),
  },
  wave_period: { side: 31, stepHours: 6, at: (place, hour) => [10.5 + 2.5 * swell(place, hour + 9)] },
  tide: {
    side: 31,
    stepHours: 1,
    at: ({ lat, km }, hour) => [
      (1 + 0.12 * exp(-km / 80)) *
        (cos(cycle(hour, 12.42) - 0.07 * lat) + 0.35 * cos(cycle(hour, 12) - 0.07 * lat)),
    ],
  },
  temperature: {
    side: 61,
    stepHours: 12,
    at: (place, hour) => [
      16.4 -
        0.55 * (place.lat - 42) +
        0.3 * sin(3.1 * place.lon) * sin(4.2 * place.lat) -
        3.2 * upwelling(place, hour),
    ],
  },
  salinity: {
    side: 46,
    stepHours: 12,
    at: (place, hour) => [35.85 - 0.08 * (place.lat - 42) - 1.1 * upwelling(place, hour) ** 3],
  },
  oxygen: {
    side: 46,
    stepHours: 12,
    at: (place, hour) => [244 + 2.6 * (place.lat - 42) + 24 * upwelling(place, hour)],
  },
  chlorophyll: { side: 61, stepHours: 12, at: (place, hour) => [0.12 * exp(3.8 * upwelling(place, hour))] },
  depth: {
    side: 361,
    coversLand: true,
    at({ lat, lon, km }) {
      if (km < 0) return [400 * tanh(km / 20)];
      const slope = (1 + tanh((km - 68 - 9 * sin(6 * lat + 3 * lon)) / 16)) / 2;
      const galiciaBank = exp(-(((lat - 42.67) / 0.38) ** 2) - ((lon + 11.75) / 0.42) ** 2);
      return [(170 * tanh(km / 18) + slope * (2400 + 2600 * tanh(km / 330))) * (1 - 0.84 * galiciaBank)];
    },
  },
};
