import { type LatLon, wrapBearing, wrapLongitude } from './geo.ts';

// Positions keep the international chart notation in every language, so that the mariner, the family
// and the rescue team read out the same characters.

function degreesAndMinutes(value: number, degreeDigits: number, positive: string, negative: string): string {
  // Rounding comes first, so that 59.999′ carries into the degree.
  const hundredths = Math.round(Math.abs(value) * 6000);
  const degrees = String(Math.floor(hundredths / 6000)).padStart(degreeDigits, '0');
  const minutes = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0');
  return `${degrees}° ${minutes}′ ${value < 0 && hundredths > 0 ? negative : positive}`;
}

/** `42° 10.84′ N` */
export function formatLatitude(lat: number): string {
  return degreesAndMinutes(lat, 2, 'N', 'S');
}

/** `009° 02.31′ W` */
export function formatLongitude(lon: number): string {
  return degreesAndMinutes(wrapLongitude(lon), 3, 'E', 'W');
}

/** `42° 10.84′ N 009° 02.31′ W` */
export function formatPosition({ lat, lon }: LatLon): string {
  return `${formatLatitude(lat)} ${formatLongitude(lon)}`;
}

/** `007°` */
export function formatBearing(degrees: number): string {
  return `${String(wrapBearing(Math.round(degrees))).padStart(3, '0')}°`;
}
