import { runCommand } from '../../tools/command-line';
import { testBuild } from './test-build';

runCommand(async () => void (await testBuild()));
