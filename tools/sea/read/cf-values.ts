import { numbersOf, textOf, type Variable } from './container';

/** What the NetCDF library leaves in a short or an int that was never written. */
const DEFAULT_INTEGER_FILLS: Partial<Record<number, number[]>> = { 2: [-32_767], 4: [-2_147_483_647] };

/** A stored number's value in the variable's own unit, or NaN where the file marks it as missing. */
export function unpackerOf(variable: Variable, heedsValidRange = true): (stored: number) => number {
  const { attributes, bytes, isFloat } = variable;
  const [scale = 1] = numbersOf(variable, 'scale_factor');
  const [offset = 0] = numbersOf(variable, 'add_offset');
  const wrap = !isFloat && textOf(variable, '_Unsigned').toLowerCase() === 'true' ? 2 ** (8 * bytes) : 0;
  const asStored = (value: number): number =>
    isFloat && bytes === 4 ? Math.fround(value) : value < 0 ? value + wrap : value;

  const unwritten = isFloat || wrap || attributes._FillValue ? [] : (DEFAULT_INTEGER_FILLS[bytes] ?? []);
  const fills = [
    ...numbersOf(variable, '_FillValue'),
    ...numbersOf(variable, 'missing_value'),
    ...unwritten,
  ].map(asStored);

  const limits = (name: string): number[] => {
    const attribute = heedsValidRange ? attributes[name] : undefined;
    if (typeof attribute !== 'object') return [];
    // Limits should be packed like the data. Floats beside integers show that they are not.
    const isUnpacked = attribute.isFloat && !isFloat;
    return attribute.values.map((value) =>
      isUnpacked ? Math.round((value - offset) / scale) : asStored(value),
    );
  };
  const [least = limits('valid_min')[0] ?? -Infinity, most = limits('valid_max')[0] ?? Infinity] =
    limits('valid_range');

  return (stored) => {
    const value = stored < 0 ? stored + wrap : stored;
    for (let at = 0; at < fills.length; at++) if (value === fills[at]) return NaN;
    return value < least || value > most ? NaN : value * scale + offset;
  };
}

/** A coordinate's values. Its valid range is not heeded, since cutting and joining files leaves it stale. */
export function coordinateValues(
  variable: Variable,
  start = variable.shape.map(() => 0),
  count = variable.shape,
): Float64Array {
  if (count.includes(0)) return new Float64Array();
  return Float64Array.from(variable.read(start, count), unpackerOf(variable, false));
}
