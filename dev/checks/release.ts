import { runCommand } from '../../tools/command-line';
import { requireChromium } from './chromium';
import { RELEASE_BUNDLES, RELEASE_IN_BROWSER } from './release-steps';
import { report, runInTurn, withSupabase } from './steps';

runCommand(async () => {
  requireChromium();
  report(await withSupabase(() => runInTurn([RELEASE_BUNDLES, RELEASE_IN_BROWSER])));
});
