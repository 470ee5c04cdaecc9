import { PROJECT_ROOT, runCommand } from '../../tools/command-line';
import { stepsForChecks } from './find-checks';
import { report, runInTurn } from './steps';

runCommand(async () => {
  const wanted = process.argv.slice(2).flatMap((argument) => argument.match(/[^\s,]+/g) ?? []);
  report(await runInTurn(stepsForChecks(PROJECT_ROOT, wanted)));
});
