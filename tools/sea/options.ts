import { InvalidArgumentError, Option } from 'commander';
import { parseISO } from 'date-fns/parseISO';

import { latLonSchema } from '@domain/geo';

export function fromOption(): Option {
  return new Option('--from <file...>', 'a NetCDF or GRIB file; may be repeated').makeOptionMandatory();
}

export function atOption(): Option {
  return new Option('--at <lat,lon>', 'a position, such as 42.18,-9.04')
    .makeOptionMandatory()
    .argParser((text) => {
      const [lat, lon] = text.split(',').map(parseFloat);
      const parsed = latLonSchema.safeParse({ lat, lon });
      if (!parsed.success)
        throw new InvalidArgumentError(
          'Give a latitude up to 90 and a longitude up to 180, such as 42.18,-9.04.',
        );
      return parsed.data;
    });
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
