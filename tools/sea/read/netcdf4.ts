import { posix } from 'node:path';

import type { Dataset, Group, Metadata } from 'h5wasm/node';

import type { Attributes, Container, Variable } from './container';
import { damaged } from './reading';

const HDF5_INTEGER = 0;
const HDF5_FLOAT = 1;
const HDF5_STRING = 3;
/** Higher numbers are plug-ins, such as Zstandard. */
const LAST_BUILT_IN_FILTER = 6;

const isNumeric = ({ type }: Metadata): boolean => type === HDF5_INTEGER || type === HDF5_FLOAT;

function attributesOf(owner: Group | Dataset): Attributes {
  const attributes: Attributes = {};
  for (const [name, attribute] of Object.entries(owner.attrs)) {
    const { metadata } = attribute;
    if (metadata.type === HDF5_STRING) attributes[name] = [attribute.json_value].flat().join(' ');
    if (isNumeric(metadata) && attribute.shape !== null) {
      attributes[name] = {
        values: [attribute.json_value].flat().map(Number),
        isFloat: metadata.type === HDF5_FLOAT,
      };
    }
  }
  return attributes;
}

function readValues(dataset: Dataset, path: string, start: number[], count: number[]): ArrayLike<number> {
  const plugin = dataset.filters.find(({ id }) => id > LAST_BUILT_IN_FILTER);
  if (plugin) throw new Error(`${path} is compressed with ${plugin.name}. Convert it with "nccopy -F none".`);
  try {
    if (count.length === 0) return [Number(dataset.value)];
    const values = dataset.slice(start.map((first, axis) => [first, first + count[axis]]));
    const isLong = values instanceof BigInt64Array || values instanceof BigUint64Array;
    return isLong ? Float64Array.from(values, Number) : (values as ArrayLike<number>);
  } catch (error) {
    throw damaged(path, error);
  }
}

function describe(dataset: Dataset, path: string): Variable {
  const { metadata } = dataset;
  const shape = dataset.shape ?? [];
  return {
    name: posix.basename(dataset.path),
    attributes: attributesOf(dataset),
    // A coordinate variable is its own dimension, and has no scale attached.
    dimensions: shape.map((_, axis) => (dataset.get_attached_scales(axis)[0] ?? dataset.path).slice(1)),
    shape,
    chunks: metadata.chunks,
    isFloat: metadata.type === HDF5_FLOAT,
    bytes: metadata.size,
    read: (start, count) => readValues(dataset, path, start, count),
  };
}

export async function openNetcdf4(path: string, onClose: (close: () => void) => void): Promise<Container> {
  const hdf5 = await import('h5wasm/node');
  (await hdf5.ready).activate_throwing_error_handler();
  try {
    const file = new hdf5.File(path, 'r');
    onClose(() => file.close());
    const variables = file
      .paths()
      .map((name) => file.get(name))
      .filter((entry) => entry instanceof hdf5.Dataset)
      .filter((dataset) => isNumeric(dataset.metadata))
      .map((dataset) => describe(dataset, path));
    return { attributes: attributesOf(file), variables };
  } catch (error) {
    throw damaged(path, error);
  }
}
