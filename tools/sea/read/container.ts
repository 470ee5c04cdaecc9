export type Attribute = string | { values: number[]; isFloat: boolean };
export type Attributes = Partial<Record<string, Attribute>>;

/** A numeric array in a NetCDF file, as it is stored. */
export interface Variable {
  name: string;
  attributes: Attributes;
  dimensions: string[];
  shape: number[];
  /** The blocks in which it is compressed, if it is: reading any of one costs as much as all of it. */
  chunks: number[] | null;
  isFloat: boolean;
  bytes: number;
  read(start: number[], count: number[]): ArrayLike<number>;
}

export interface Container {
  attributes: Attributes;
  variables: Variable[];
}

export function textOf({ attributes }: { attributes: Attributes }, name: string): string {
  const attribute = attributes[name];
  return typeof attribute === 'string' ? attribute.replaceAll('\0', '').trim() : '';
}

export function numbersOf({ attributes }: Variable, name: string): number[] {
  const attribute = attributes[name];
  if (typeof attribute !== 'string') return attribute?.values ?? [];
  return [parseFloat(attribute)].filter(Number.isFinite);
}
