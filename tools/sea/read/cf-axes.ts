import { decodeTimes, durationMs, isTimeUnit } from './cf-time';
import { coordinateValues } from './cf-values';
import { type Container, textOf, type Variable } from './container';
import { isWind, type Quantity, SURFACE_DEPTH_M, WIND_HEIGHT_M } from './quantities';
import { PROJECTED, Unusable } from './reading';

/** A coordinate's values, and which dimension of the variable it runs along: -1 for a lone value. */
export interface Axis {
  dimension: number;
  values: Float64Array;
}

const DEGREES = {
  latitude: { unit: /^degrees?[_ ]?n(orth)?$/i, name: /^(nav_)?lat(itude)?$/i },
  longitude: { unit: /^degrees?[_ ]?e(ast)?$/i, name: /^(nav_)?lon(gitude)?$/i },
};

/** Variables that could be coordinates of this one, those that it names first. */
function coordinatesOf({ variables }: Container, variable: Variable): { named: Variable[]; all: Variable[] } {
  const names = textOf(variable, 'coordinates').split(/\s+/);
  const fitting = variables.filter(
    (other) => other !== variable && other.dimensions.every((name) => variable.dimensions.includes(name)),
  );
  const named = fitting.filter(({ name, dimensions }) => names.includes(name) || dimensions.length === 1);
  return { named, all: [...new Set([...named, ...fitting])] };
}

function axisAlong(variable: Variable, coordinate: Variable): Axis {
  const long = coordinate.dimensions.filter((_, axis) => coordinate.shape[axis] !== 1);
  if (long.length > 1)
    throw new Unusable(`its ${coordinate.name} has several dimensions; keep one forecast run`);
  return {
    dimension: variable.dimensions.indexOf(long[0] ?? coordinate.dimensions[0]),
    values: coordinateValues(coordinate),
  };
}

/** Some models give a latitude and a longitude for each node even where they form plain rows and columns. */
function straightened(variable: Variable, coordinate: Variable): Axis {
  const [height, width] = coordinate.shape;
  for (const along of [0, 1]) {
    const lineAt = (index: number): Float64Array =>
      coordinateValues(coordinate, along ? [index, 0] : [0, index], along ? [1, width] : [height, 1]);
    const last = coordinate.shape[1 - along] - 1;
    const [values, ...others] = [0, last >> 2, last >> 1, last].map(lineAt);
    if (others.every((line) => line.every((value, index) => Math.abs(value - values[index]) < 1e-4))) {
      return { dimension: variable.dimensions.indexOf(coordinate.dimensions[along]), values };
    }
  }
  throw new Unusable(PROJECTED);
}

export function degreeAxis(container: Container, variable: Variable, kind: keyof typeof DEGREES): Axis {
  const { unit, name } = DEGREES[kind];
  const coordinate = coordinatesOf(container, variable).all.find((other) => {
    const standardName = textOf(other, 'standard_name');
    if (/^(grid|projection)_/.test(standardName)) return false;
    return standardName === kind || unit.test(textOf(other, 'units')) || name.test(other.name);
  });
  if (!coordinate || coordinate.shape.length > 2) throw new Unusable(PROJECTED);
  return (coordinate.shape.length === 2 ? straightened : axisAlong)(variable, coordinate);
}

/** When each step is valid. A run's start counts only with its lead times added, or for want of them. */
export function timeAxis(container: Container, variable: Variable): Axis | null {
  const { all } = coordinatesOf(container, variable);
  const doubt = (other: Variable): number => {
    const names = `${textOf(other, 'standard_name')} ${other.name}`;
    return /reference_time|reftime|_run/.test(names) ? 2 : /\b(valid_)?time\b/i.test(names) ? 0 : 1;
  };
  const [time] = all
    .filter((other) => isTimeUnit(textOf(other, 'units')))
    .sort((a, b) => doubt(a) - doubt(b));
  if (!time) return null;
  const axis = axisAlong(variable, time);
  const values = decodeTimes(axis.values, textOf(time, 'units'), textOf(time, 'calendar'));

  const lead = all.find((other) => textOf(other, 'standard_name') === 'forecast_period');
  if (doubt(time) < 2 || !lead) return { ...axis, values };
  const leads = axisAlong(variable, lead);
  const unit = durationMs(textOf(lead, 'units'));
  if (values.length === 1) return { ...leads, values: leads.values.map((ahead) => values[0] + ahead * unit) };
  if (leads.values.length === 1)
    return { ...axis, values: values.map((run) => run + leads.values[0] * unit) };
  throw new Unusable('it holds several forecast runs; keep one');
}

function isVertical(coordinate: Variable): boolean {
  return (
    textOf(coordinate, 'axis').toUpperCase() === 'Z' ||
    textOf(coordinate, 'positive') !== '' ||
    [coordinate.name, textOf(coordinate, 'standard_name')].some((name) =>
      /^(depth|height|altitude|z?lev|plev|pressure|isobaric|z$)/i.test(name),
    )
  );
}

function surfaceIndex(level: Variable, quantity: Quantity): number {
  const values = [...coordinateValues(level)];
  const unit = textOf(level, 'units');
  if (isWind(quantity)) {
    const index = /^(m|met(er|re)s?|)$/i.test(unit) ? values.indexOf(WIND_HEIGHT_M) : -1;
    // Marine products put their one level, the 10 m wind, at a nominal 0.
    if (index < 0 && values.some(Boolean)) throw new Unusable(`it is not the wind at ${WIND_HEIGHT_M} m`);
    return Math.max(0, index);
  }
  const depths = values.map(Math.abs);
  const top = Math.min(...depths);
  const metres = /^c(m|entimet)/i.test(unit) ? top / 100 : top;
  if (!(metres <= SURFACE_DEPTH_M))
    throw new Unusable(`its top level is ${Math.round(metres)} m below the surface`);
  return depths.indexOf(top);
}

/** The index to read along each dimension that is not among the `axes`: the surface, or the only one. */
export function surfaceIndices(
  container: Container,
  variable: Variable,
  quantity: Quantity,
  axes: number[],
): number[] {
  const levels = new Map<string, number>();
  for (const level of coordinatesOf(container, variable).named) {
    const isOwn = level.shape.length < 2 && !axes.includes(variable.dimensions.indexOf(level.dimensions[0]));
    // A converter lists every lone level of a file on each variable, such as the 2 m of air temperature.
    const isOthers = level.shape.length === 0 && isWind(quantity) && /10/.test(variable.name);
    if (isOwn && !isOthers && isVertical(level))
      levels.set(level.dimensions[0], surfaceIndex(level, quantity));
  }
  return variable.dimensions.map((name, axis) => {
    if (levels.has(name) || axes.includes(axis) || variable.shape[axis] === 1) return levels.get(name) ?? 0;
    throw new Unusable(`it has ${variable.shape[axis]} values along "${name}"; keep one`);
  });
}
