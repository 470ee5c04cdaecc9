import { InvalidArgumentError, Option } from 'commander';
import { parseISO } from 'date-fns/parseISO';

import { parsePosition } from '@domain/coordinates';
import { type LatLon, wrapLongitude } from '@domain/geo';

export function fromOption(): Option {
  return new Option('--from <file...>', 'a NetCDF or GRIB file; may be repeated').makeOptionMandatory();
}

/** Takes what the console takes, and also a longitude up to 360 as many files number it. */
export function parseAt(text: string): LatLon {
  const [lat, lon] = /^([+-]?\d+(?:\.\d+)?),([+-]?\d+(?:\.\d+)?)$/.exec(text)?.slice(1).map(Number) ?? [];
  if (Math.abs(lat) <= 90 && lon >= -180 && lon <= 360)
    return { lat, lon: lon > 180 ? wrapLongitude(lon) : lon };
  const reading = parsePosition(text);
  if (reading.ok) return reading.position;
  throw new InvalidArgumentError('Give a latitude up to 90 and then a longitude, such as 42.18,-9.04.');
}

export function atOption(): Option {
  return new Option('--at <lat,lon>', 'a position, such as 42.18,-9.04')
    .makeOptionMandatory()
    .argParser(parseAt);
}

/** An ISO time as epoch milliseconds. With no zone it is UTC, like the forecasts. */
export function parseTime(text: string): number {
  const [, date, clock = '00:00', zone = 'Z'] =
    /^(\d{4}[-/]\d\d[-/]\d\d)(?:[T\s]+([\d:.,]+))?\s*(?:UTC)?(Z|[+-][\d:]+)?$/.exec(
      text.trim().toUpperCase(),
    ) ?? [];
  const time = parseISO(`${date?.replaceAll('/', '-')}T${clock}${zone}`).getTime();
  if (Number.isNaN(time)) throw new InvalidArgumentError('Give the year first, such as 2027-01-07T14:30Z.');
  return time;
}
