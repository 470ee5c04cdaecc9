// Run under tsx's CommonJS hook alone: its ES module hook takes 600 MB to load the HDF5 library.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { Command } from 'commander';

import { loadSettingsFile, runCommand } from '../command-line';

/** What each file in commands/ exports. The file is named after the command that it adds. */
interface CommandGroup {
  register(program: Command): void;
}

const load = createRequire(__filename);

runCommand(async () => {
  loadSettingsFile();
  // npm runs scripts from the project's root, while file arguments are relative to where they were typed.
  process.chdir(process.env.INIT_CWD ?? '.');

  const program = new Command('npm run ops --').description('Administer a Vigiamar server.');
  const files = readdirSync(join(__dirname, 'commands')).filter((file) => /^[a-z-]+\.ts$/.test(file));
  const wanted = `${process.argv[2]}.ts`;
  for (const file of files.includes(wanted) ? [wanted] : files) {
    (load(`./commands/${file}`) as CommandGroup).register(program);
  }
  await program.parseAsync();
});
