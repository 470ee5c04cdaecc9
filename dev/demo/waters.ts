import type { LatLon } from '@domain/geo';

/** Open water west of the Cíes islands. */
export const OFF_VIGO: LatLon = { lat: 42.2, lon: -9.05 };
