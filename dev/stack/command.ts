import { Command } from 'commander';

import { runCommand } from '../../tools/command-line';
import { startSupabase } from './lifecycle';
import { localSupabase } from './state';
import { findSupabaseCli } from './supabase-cli';

const program = new Command('npm run stack --').description("Keep the tests' Supabase running between runs.");

program
  .command('up')
  .description('start it, and print its settings')
  .option('--reset', 'empty the database even if it is running')
  .action(async ({ reset }: { reset?: boolean }) => {
    await startSupabase({ wipe: reset ? 'always' : 'if-stopped' });
    const { url, publishableKey, secretKey, databaseUrl } = localSupabase();
    console.log(`EXPO_PUBLIC_SUPABASE_URL=${url}\nEXPO_PUBLIC_SUPABASE_KEY=${publishableKey}`);
    console.log(`SUPABASE_SECRET_KEY=${secretKey}\nDATABASE_URL=${databaseUrl}`);
  });

program
  .command('down')
  .description('stop it')
  .action(async () => (await findSupabaseCli()).stop());

runCommand(async () => void (await program.parseAsync()));
