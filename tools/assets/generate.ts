import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { Argument, program } from 'commander';

import { PROJECT_ROOT } from '../command-line';
import { baseTileFiles } from './base-tiles';
import { glyphFiles } from './glyphs';
import { imageFiles } from './images';
import { sirenFiles } from './siren';

const GENERATORS = { chart: baseTileFiles, glyphs: glyphFiles, images: imageFiles, siren: sirenFiles };
const KINDS = Object.keys(GENERATORS);

async function generate(kinds: (keyof typeof GENERATORS)[]): Promise<void> {
  for (const kind of kinds) {
    for (const [name, bytes] of Object.entries(await GENERATORS[kind]())) {
      const path = join(PROJECT_ROOT, 'assets', name);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes);
      console.log(`assets/${name}  ${Math.ceil(bytes.length / 1000)} kB`);
    }
  }
}

void program
  .name('npm run assets --')
  .description('Makes the files in assets/ again.')
  .addArgument(new Argument('[kinds...]').choices(KINDS).default(KINDS))
  .action(generate)
  .parseAsync();
