import { Command, Option } from 'commander';

import { loadSettingsFile, runCommand } from '../command-line';
import { readPublicSettings } from '../public-settings';
import { exportApp, type Platform, PLATFORMS } from './export-app';

const program = new Command('npm run build --')
  .description('Export the release bundles into dist/.')
  .addOption(new Option('--platforms <names...>', 'what to export').choices(PLATFORMS).default(PLATFORMS))
  .action(async ({ platforms }: { platforms: Platform[] }) => {
    loadSettingsFile();
    const settings = readPublicSettings(process.env);
    console.log(`Bundling ${platforms.join(', ')} for ${settings.EXPO_PUBLIC_SUPABASE_URL}…`);
    await exportApp(settings, { platforms, output: 'dist' });
    console.log('The release is in dist/.');
  });

runCommand(async () => void (await program.parseAsync()));
