import { existsSync, readdirSync } from 'node:fs';

import { Command, Option } from 'commander';

import { readBillingAdapter } from '../billing-adapter';
import { loadSettingsFile, runCommand } from '../command-line';
import { readPublicSettings } from '../public-settings';
import { exportApp, type ExportOptions, PLATFORMS } from './export-app';

/** Expo empties its output folder, whatever that holds. */
function checkReplaceable(folder: string): void {
  const names = existsSync(folder) ? readdirSync(folder) : [];
  if (names.length > 0 && !names.includes('_expo')) {
    throw new Error(`${folder} holds files that are not an export: empty it, or choose another --output.`);
  }
}

const program = new Command('npm run build --')
  .description('Export the release bundles.')
  .addOption(new Option('--platforms <names...>', 'what to export').choices(PLATFORMS).default(PLATFORMS))
  .option('--output <folder>', 'where to put them, in place of what is there', 'dist')
  .option('--source-maps', 'also write source maps, for reading crash reports')
  .action(async (options: ExportOptions) => {
    loadSettingsFile();
    const settings = readPublicSettings(process.env);
    const billingAdapter = readBillingAdapter(process.env);
    checkReplaceable(options.output);
    console.log(`Bundling ${options.platforms.join(', ')} for ${settings.EXPO_PUBLIC_SUPABASE_URL}…`);
    await exportApp(settings, options);
    console.log(`The release is in ${options.output}/.`);
    if (!billingAdapter) console.log('With no BILLING_ADAPTER, it says that purchases are unavailable.');
  });

runCommand(async () => void (await program.parseAsync()));
