import { runCommand } from '../../tools/command-line';
import { requireChromium } from './chromium';
import { RELEASE_BUNDLES, RELEASE_IN_BROWSER } from './release-steps';
import { type Outcome, report, runInTurn, runStep, type Step, withSupabase } from './steps';

function script(name: string, npmScript: string, ...args: string[]): Step {
  return { name, command: ['npm', 'run', '--silent', npmScript, '--', ...args] };
}

const WEB_EXPORT: Step = { name: 'Web export', command: ['tsx', 'dev/checks/export-web.ts'], yields: true };
const SERVER = [
  script('Database and functions', 'test:server'),
  script('The background task under both presets', 'test:pocket'),
];
const BROWSER = [
  // These mostly wait on countdowns and polls, so there can be more of them than cores.
  script('Chromium', 'test:e2e', '--grep-invert', '@alone', '--workers', '3'),
  script(
    'Chromium, one test at a time',
    'test:e2e',
    '--grep',
    '@alone',
    '--output',
    '.cache/playwright-serial',
  ),
];
const WITHOUT_SERVER = [
  script('Lint', 'lint'),
  script('Types', 'types'),
  script('Rules and tools', 'test:unit'),
  script('The app under the iOS and Android presets', 'test:app'),
  RELEASE_BUNDLES,
];

/** Two lanes, one for each core: what needs the one server, and everything else. The last step needs both. */
async function runLanes(): Promise<Outcome[]> {
  const first = [runStep(WEB_EXPORT), runInTurn(SERVER)];
  const outcomes = await Promise.all([
    ...first,
    Promise.all(first).then(() => runInTurn(BROWSER)),
    first[0].then(() => runInTurn(WITHOUT_SERVER.map((step) => ({ ...step, yields: true })))),
  ]);
  return [...outcomes.flat(), await runStep(RELEASE_IN_BROWSER)];
}

runCommand(async () => {
  requireChromium();
  report(await withSupabase(runLanes));
});
