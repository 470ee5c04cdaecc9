import { readFile, stat, writeFile } from 'node:fs/promises';

import type { Command } from 'commander';

import { centresInForce } from '@domain/centres/bundled';
import { directoryReplySchema, EMPTY_DIRECTORY } from '@domain/rescue-centre';

import { fromGeoJson, toGeoJson } from '../centres/geojson';
import { connect, dataOf } from '../server';

const LARGEST_FILE_MB = 10;

async function exportCentres(file?: string): Promise<void> {
  const server = await connect();
  const reply = dataOf(await server.rpc('rescue_directory'), 'read the rescue directory');
  const centres = centresInForce(directoryReplySchema.parse(reply).update ?? EMPTY_DIRECTORY);
  if (!file) return console.log(toGeoJson(centres));
  // The file may hold corrections that were never imported.
  await writeFile(file, `${toGeoJson(centres)}\n`, { flag: 'wx' }).catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'EEXIST' ? new Error(`${file} already exists: choose another name.`) : cause;
  });
  console.log(`Wrote ${centres.length} centres to ${file}.`);
}

async function importCentres(file: string): Promise<void> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new Error(`There is no file at ${file}.`);
  if (found.size > LARGEST_FILE_MB * 1e6) {
    throw new Error(`${file} is over the limit of ${LARGEST_FILE_MB} MB: simplify the regions.`);
  }
  const centres = fromGeoJson(await readFile(file));
  const server = await connect();
  dataOf(await server.rpc('replace_rescue_centres', { centres }), 'replace the rescue directory');
  console.log(`The directory now holds ${centres.length}: ${centres.map(({ id }) => id).join(', ')}.`);
}

export function register(program: Command): void {
  const centres = program.command('centres').description('Correct the directory of rescue centres.');
  centres
    .command('export')
    .description('Write the directory in force as GeoJSON.')
    .argument('[file]', 'a new file; without it, standard output')
    .action(exportCentres);
  centres
    .command('import')
    .description('Replace the whole directory. A bad file changes nothing.')
    .argument('<file>', 'GeoJSON, as export writes it')
    .action(importCentres);
}
