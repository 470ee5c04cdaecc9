import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';

import { PROJECT_ROOT } from '../../tools/command-line';
import { interruption } from '../interruption';
import { startSupabase } from '../stack/lifecycle';

export interface Step {
  name: string;
  command: string[];
  /** Gives way to the steps that wait on servers, so that it cannot make them time out. */
  yields?: boolean;
}

export interface Outcome {
  name: string;
  passed: boolean;
  seconds: number;
}

const verdict = ({ name, passed, seconds }: Outcome): string =>
  `${passed ? '✓' : '✗'} ${name} (${seconds} s)`;

/** Runs one tool. Its output is held until it ends, since others run beside it. */
export async function runStep({ name, command: [program, ...args], yields }: Step): Promise<Outcome> {
  if (interruption.aborted) return { name, passed: false, seconds: 0 };
  console.log(`… ${name}`);
  const start = performance.now();
  const output: Buffer[] = [];
  // In a process group of its own, so that one signal reaches every worker that the tool has started.
  const child = spawn(program, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const interrupt = (): void => void (child.pid && process.kill(-child.pid, 'SIGINT'));
  interruption.addEventListener('abort', interrupt);
  child.on('exit', () => interruption.removeEventListener('abort', interrupt));
  child.on('error', (error) => output.push(Buffer.from(error.message)));
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => output.push(chunk));
  if (yields && child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  const status = await new Promise((resolve) => child.on('close', resolve));
  const outcome = { name, passed: status === 0, seconds: Math.round((performance.now() - start) / 1000) };
  console.log(`${Buffer.concat(output).toString().trimEnd()}\n${verdict(outcome)}\n`.trimStart());
  return outcome;
}

export async function runInTurn(steps: Step[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const step of steps) outcomes.push(await runStep(step));
  return outcomes;
}

/** Keeps one Supabase running for several test runners, each of which would start its own. */
export async function withSupabase<Result>(work: () => Promise<Result>): Promise<Result> {
  const supabase = await startSupabase({ wipe: 'always' });
  try {
    return await work();
  } finally {
    await supabase.stop();
  }
}

export function report(outcomes: Outcome[]): void {
  if (interruption.aborted) throw new Error('Interrupted.');
  console.log(outcomes.map(verdict).join('\n'));
  const failed = outcomes.filter(({ passed }) => !passed).map(({ name }) => name);
  if (failed.length > 0) throw new Error(`Failed: ${failed.join('; ')}.`);
}
