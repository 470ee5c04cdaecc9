import type { Command } from 'commander';

import { examineServer } from '../doctor/examine';

async function doctor(): Promise<void> {
  const findings = await examineServer();
  for (const { level, part, text } of findings) console.log(`${level.padEnd(9)}${part.padEnd(11)}${text}`);
  console.log(
    "\nNot checked: that sign-up asks for a code and the code arrives, and the gateway's APNs and FCM keys." +
      '\nA sign-up and a test SOS on each kind of phone show those. See docs/deployment.md.',
  );
  if (findings.some(({ level }) => level === 'problem')) process.exitCode = 1;
}

export function register(program: Command): void {
  program
    .command('doctor')
    .description('check each part of the server, and say what is missing')
    .action(doctor);
}
