import { fstatSync, readSync } from 'node:fs';

import { type Attribute, type Header, NetCDFReader } from 'netcdfjs';

import type { Attributes, Container, Variable } from './container';
import { damaged } from './reading';

const HEADER_BYTES = 4 * 2 ** 20;
const ARRAYS = {
  byte: Int8Array,
  char: Int8Array,
  short: Int16Array,
  int: Int32Array,
  float: Float32Array,
  double: Float64Array,
};

const isFloat = (type: string): boolean => type === 'float' || type === 'double';
const product = (lengths: number[]): number => lengths.reduce((all, length) => all * length, 1);

function attributesOf(list: Attribute[]): Attributes {
  return Object.fromEntries(
    list.map(({ name, type, value }) => {
      if (typeof value === 'string') return [name, value];
      const values = [value].flat();
      return [
        name,
        { values: type === 'byte' ? [...Int8Array.from(values)] : values, isFloat: isFloat(type) },
      ];
    }),
  );
}

function readHeader(file: number, path: string): Header {
  const head = Buffer.alloc(HEADER_BYTES);
  const length = readSync(file, head, 0, head.length, 0);
  try {
    return new NetCDFReader(head.subarray(0, length)).header;
  } catch (error) {
    throw damaged(path, error);
  }
}

/** Reads a block of a big-endian array, with one call for each stretch that is in one piece on disk. */
function readBlock(
  file: number,
  offset: number,
  strides: number[],
  count: number[],
  bytes: number,
): ArrayBuffer {
  const target = Buffer.from(new ArrayBuffer(product(count) * bytes));
  let outer = count.length;
  let stretch = bytes;
  while (outer > 0 && strides[outer - 1] === stretch) stretch *= count[--outer];

  let filled = 0;
  const walk = (axis: number, position: number): void => {
    if (axis === outer) filled += readSync(file, target, filled, stretch, position);
    else for (let index = 0; index < count[axis]; index++) walk(axis + 1, position + index * strides[axis]);
  };
  walk(0, offset);

  if (bytes === 2) target.swap16();
  if (bytes === 4) target.swap32();
  if (bytes === 8) target.swap64();
  return target.buffer;
}

/** netcdfjs gives the header. It would hold a whole file and variable in memory, so values are read here. */
export function openNetcdf3(file: number, path: string): Container {
  const { dimensions, globalAttributes, recordDimension, variables = [] } = readHeader(file, path);
  const fileBytes = fstatSync(file).size;
  const isPadded = variables.filter((variable) => variable.record).length > 1;

  const described = variables.map((variable): Variable => {
    const Values = ARRAYS[variable.type as keyof typeof ARRAYS];
    if (!Values || variable.dimensions.some((id) => !dimensions[id])) throw damaged(path);
    const bytes = Values.BYTES_PER_ELEMENT;
    const shape = variable.dimensions.map((id) => dimensions[id].size || recordDimension.length);
    const strides = shape.map((_, axis) => product(shape.slice(axis + 1)) * bytes);
    if (variable.record && isPadded) strides[0] = recordDimension.recordStep ?? 0;
    const offsetOf = (index: number[]): number =>
      index.reduce((sum, at, axis) => sum + at * strides[axis], variable.offset);
    if (product(shape) > 0 && offsetOf(shape.map((length) => length - 1)) + bytes > fileBytes)
      throw damaged(path);
    return {
      name: variable.name,
      attributes: attributesOf(variable.attributes),
      dimensions: variable.dimensions.map((id) => dimensions[id].name),
      shape,
      chunks: null,
      isFloat: isFloat(variable.type),
      bytes,
      read: (start, count) => new Values(readBlock(file, offsetOf(start), strides, count, bytes)),
    };
  });
  return {
    attributes: attributesOf(globalAttributes),
    variables: described.filter((_, index) => variables[index].type !== 'char'),
  };
}
