// Writes NetCDF files, so that tests and benchmarks need no agency's data.
import { writeFileSync } from 'node:fs';

type Numbers = Int8Array | Int16Array | Int32Array | Float32Array | Float64Array;
type Attributes = Record<string, string | number | Numbers>;

export interface NewVariable {
  dimensions: string[];
  values: Numbers;
  attributes: Attributes;
}

export interface NewFile {
  dimensions: Record<string, number>;
  variables: Record<string, NewVariable>;
  attributes?: Attributes;
  /** Version 3 only: the dimension along which variables are interleaved. */
  record?: string;
  /** Version 4 only. */
  compressed?: boolean;
}

export async function writeNetcdf4(path: string, contents: NewFile): Promise<void> {
  const hdf5 = await import('h5wasm/node');
  await hdf5.ready;
  const file = new hdf5.File(path, 'w');
  for (const entry of Object.entries(contents.attributes ?? {})) file.create_attribute(...entry);
  const bare = Object.entries(contents.dimensions).map(([name, length]): [string, NewVariable] => [
    name,
    { dimensions: [name], values: new Float32Array(length), attributes: {} },
  ]);
  for (const [name, variable] of Object.entries({ ...Object.fromEntries(bare), ...contents.variables })) {
    const shape = variable.dimensions.map((dimension) => contents.dimensions[dimension]);
    const chunks = shape.map((length, axis) => (axis < shape.length - 2 ? 1 : length));
    const packing = contents.compressed && shape.length > 1 && ({ chunks, compression: 'gzip' } as const);
    const dataset = file.create_dataset({ name, data: variable.values, shape, ...packing });
    for (const entry of Object.entries(variable.attributes)) dataset.create_attribute(...entry);
    if (name in contents.dimensions) dataset.make_scale(name);
    else variable.dimensions.forEach((dimension, axis) => dataset.attach_scale(axis, `/${dimension}`));
  }
  file.close();
}

const CLASSIC_TYPES: unknown[] = [
  null,
  Int8Array,
  Buffer,
  Int16Array,
  Int32Array,
  Float32Array,
  Float64Array,
];
const TAGS = { dimensions: 10, variables: 11, attributes: 12 };

/** Big-endian, and padded to four bytes. */
function bytesOf(values: Numbers | Buffer): Buffer {
  const bytes = Buffer.alloc(Math.ceil(values.byteLength / 4) * 4);
  bytes.set(new Uint8Array(values.buffer, values.byteOffset, values.byteLength));
  const width = values.BYTES_PER_ELEMENT;
  return width === 1 ? bytes : bytes[`swap${(width * 8) as 16 | 32 | 64}`]();
}

const integers = (...numbers: number[]): Buffer => bytesOf(Int32Array.from(numbers));
const counted = (values: Numbers | Buffer): Buffer[] => [integers(values.length), bytesOf(values)];
const typeOf = (values: Numbers | Buffer): Buffer => integers(CLASSIC_TYPES.indexOf(values.constructor));

function list<T>(tag: number, items: Record<string, T>, encode: (item: T) => Buffer[]): Buffer[] {
  const entries = Object.entries(items);
  return [
    integers(entries.length > 0 ? tag : 0, entries.length),
    ...entries.flatMap(([name, item]) => [...counted(Buffer.from(name)), ...encode(item)]),
  ];
}

function attributeList(attributes: Attributes = {}): Buffer[] {
  return list(TAGS.attributes, attributes, (value) => {
    const values =
      typeof value === 'string'
        ? Buffer.from(value)
        : typeof value === 'number'
          ? Float64Array.of(value)
          : value;
    return [typeOf(values), ...counted(values)];
  });
}

export function writeNetcdf3(
  path: string,
  { dimensions, variables, attributes, record = '' }: NewFile,
): void {
  const records = dimensions[record] ?? 0;
  const all = Object.values(variables);
  const pieces = all
    .filter((variable) => variable.dimensions[0] !== record)
    .map((variable) => ({ variable, bytes: bytesOf(variable.values) }));
  for (let step = 0; step < records; step++) {
    for (const variable of all.filter((each) => each.dimensions[0] === record)) {
      const length = variable.values.length / records;
      pieces.push({ variable, bytes: bytesOf(variable.values.subarray(step * length, (step + 1) * length)) });
    }
  }
  const header = (dataStart: number): Buffer =>
    Buffer.concat([
      Buffer.from('CDF\x01'),
      integers(records),
      ...list(TAGS.dimensions, { ...dimensions, ...(record && { [record]: 0 }) }, (size) => [integers(size)]),
      ...attributeList(attributes),
      ...list(TAGS.variables, variables, (variable) => {
        const first = pieces.findIndex((piece) => piece.variable === variable);
        const offset = pieces.slice(0, first).reduce((sum, { bytes }) => sum + bytes.length, dataStart);
        return [
          ...counted(Int32Array.from(variable.dimensions, (name) => Object.keys(dimensions).indexOf(name))),
          ...attributeList(variable.attributes),
          typeOf(variable.values),
          integers(pieces[first].bytes.length, offset),
        ];
      }),
    ]);
  writeFileSync(path, header(header(0).length));
  for (const { bytes } of pieces) writeFileSync(path, bytes, { flag: 'a' });
}
