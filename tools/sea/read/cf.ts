import { span } from '../../../supabase/functions/_shared/sea/grid.ts';
import { degreeAxis, surfaceIndices, timeAxis } from './cf-axes';
import { identify } from './cf-names';
import { unpackerOf } from './cf-values';
import { type Container, textOf, type Variable } from './container';
import { orient } from './orient';
import { isSeabed, isWind, type Match, WIND_HEIGHT_M } from './quantities';
import { collect, type Contents, type Reading, Unusable } from './reading';

/** Names that wind and current components share. */
const AMBIGUOUS_NAME = /^[uv]$/i;

function checkWindHeight(variable: Variable): void {
  const description = textOf(variable, 'long_name');
  const stated =
    /(\d+(?:\.\d+)?)[ -]?(?:m|met(?:er|re)s?|hPa|mb)\b/i.exec(description) ??
    /sigma level (\d+)/i.exec(description) ??
    /(\d{2,})m?$/i.exec(variable.name);
  if (stated && Number(stated[1]) !== WIND_HEIGHT_M)
    throw new Unusable(`it is not the wind at ${WIND_HEIGHT_M} m`);
}

/** GrADS servers, such as NOAA's NOMADS, give the unit only in brackets or parentheses after `long_name`. */
function unitOf(variable: Variable): string {
  return (
    textOf(variable, 'units') || (/[[(]([^[\]()]+)[\])]$/.exec(textOf(variable, 'long_name'))?.[1] ?? '')
  );
}

function describe(container: Container, variable: Variable, { quantity, rank }: Match): Reading {
  if (isWind(quantity)) checkWindHeight(variable);
  const lat = degreeAxis(container, variable, 'latitude');
  const lon = degreeAxis(container, variable, 'longitude');
  if (lat.dimension === lon.dimension) throw new Unusable('it is a list of points, not a grid');

  const time = timeAxis(container, variable);
  const steps = time?.values.length ?? 0;
  if (isSeabed(quantity) ? steps > 1 : steps === 0) {
    throw new Unusable(steps === 0 ? 'it has no time' : 'it changes with time, so it is not the seabed');
  }
  const axes = [time?.dimension ?? -1, lat.dimension, lon.dimension];
  const surface = surfaceIndices(
    container,
    variable,
    quantity,
    axes.filter((axis) => axis >= 0),
  );

  const oriented = orient(
    {
      variable: variable.name,
      lats: lat.values,
      lons: lon.values,
      times: time && !isSeabed(quantity) ? time.values : new Float64Array(),
      unit: unitOf(variable),
      unpack: unpackerOf(variable),
      read: async (block) => {
        const ranges = [block.steps, block.rows, block.columns];
        const wanted = surface.map((index, axis) => ranges[axes.indexOf(axis)] ?? [index, index + 1]);
        const count = wanted.map(span);
        return {
          values: variable.read(
            wanted.map(([first]) => first),
            count,
          ),
          strides: axes.map((axis) => count.slice(axis + 1).reduce((all, length) => all * length, 1)),
        };
      },
    },
    quantity,
  );
  return {
    ...oriented,
    quantity,
    rank,
    stepsTogether: variable.chunks?.[axes[0]] ?? 1,
  };
}

/** Finds what we use in a NetCDF file of either version, by the CF conventions. */
export function readCf(container: Container): Contents {
  const credits = ['institution', 'source'].map((name) => textOf(container, name)).filter(Boolean);
  const contents: Contents = { producer: [...new Set(credits)].join(', '), readings: [], skipped: [] };
  for (const variable of container.variables) {
    if (variable.shape.length < 2) continue;
    const match = identify(variable);
    if (match) {
      collect(contents, variable.name, () => describe(container, variable, match));
    } else if (AMBIGUOUS_NAME.test(variable.name)) {
      contents.skipped.push(
        `${variable.name}: it is not identified as wind or current; set its standard_name`,
      );
    }
  }
  return contents;
}
