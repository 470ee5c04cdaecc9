// Two programs answer to `supabase`: the official one, which runs Docker containers, and a Docker-free one,
// which runs processes and takes --port. Everything that differs between them is in this file.
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from '../../tools/command-line';
import { LOOPBACK, ports } from './ports';

export interface SupabaseAddress {
  url: string;
  publishableKey: string;
  secretKey: string;
  databaseUrl: string;
  /** Where the auth service's mail can be read. */
  authMail: { mailpitUrl: string } | { logFile: string };
}

export interface SupabaseCli {
  /** The name by which functions reach this computer. */
  hostFromFunctions: string;
  /** The address that a server must bind to accept connections from functions. */
  bindAddress: string;
  /** Starts, or restarts, with the current functions and their settings, and applies new migrations. */
  start(): Promise<void>;
  /** The same, on an empty database. */
  reset(): Promise<void>;
  stop(): Promise<void>;
  address(): Promise<SupabaseAddress>;
}

export interface AuthMail {
  to: string;
  subject: string;
  code: string;
}

async function supabase(args: string[], settings: Record<string, string> = {}): Promise<string> {
  try {
    const options = { cwd: PROJECT_ROOT, env: { ...process.env, ...settings }, maxBuffer: Infinity };
    return (await promisify(execFile)('supabase', args, options)).stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code?: string; stderr?: string };
    const message =
      code === 'ENOENT'
        ? 'Install the Supabase CLI (https://supabase.com/docs/guides/local-development) and put it on PATH.'
        : `\`supabase ${args.join(' ')}\` failed:\n${stderr?.trim()}`;
    throw new Error(message, { cause });
  }
}

function addressFrom(status: Record<string, string>, authMail: SupabaseAddress['authMail']): SupabaseAddress {
  return {
    url: status.API_URL,
    publishableKey: status.PUBLISHABLE_KEY,
    secretKey: status.SECRET_KEY,
    databaseUrl: status.DB_URL,
    authMail,
  };
}

function processCli(port: number): SupabaseCli {
  const run = (...args: string[]): Promise<string> => supabase([...args, '--port', String(port)]);
  return {
    hostFromFunctions: LOOPBACK,
    bindAddress: LOOPBACK,
    start: async () => void (await run('start')),
    reset: async () => void (await run('db', 'reset')),
    stop: async () => void (await run('stop')),
    async address() {
      const [json, text] = await Promise.all([run('status', '-o', 'json'), run('status')]);
      return addressFrom(JSON.parse(json), { logFile: /^Log.*?: (.+)$/m.exec(text)?.[1] ?? '' });
    },
  };
}

function dockerCli(port: number): SupabaseCli {
  // This CLI takes any key of config.toml from the environment, which gives each port its own containers.
  const overrides = {
    SUPABASE_PROJECT_ID: `vigiamar-${port}`,
    SUPABASE_API_PORT: String(port),
    SUPABASE_DB_PORT: String(port + 1),
    SUPABASE_LOCAL_SMTP_PORT: String(port + 3),
  };
  const run = (...args: string[]): Promise<string> => supabase(args, overrides);
  const restartThen = async (...args: string[]): Promise<void> => {
    await run('stop');
    await run('start', '--exclude', 'realtime,imgproxy,postgres-meta,studio,logflare,vector,supavisor');
    await run(...args);
  };
  return {
    hostFromFunctions: 'host.docker.internal',
    // On Linux that name resolves to the bridge gateway. Docker Desktop forwards it to loopback.
    bindAddress: process.platform === 'linux' ? '0.0.0.0' : LOOPBACK,
    start: () => restartThen('migration', 'up'),
    reset: () => restartThen('db', 'reset'),
    stop: async () => void (await run('stop')),
    async address() {
      const status = JSON.parse(await run('status', '-o', 'json'));
      return addressFrom(status, { mailpitUrl: status.MAILPIT_URL });
    },
  };
}

export async function findSupabaseCli(): Promise<SupabaseCli> {
  const takesPort = (await supabase(['--help'])).includes('--port');
  return (takesPort ? processCli : dockerCli)(ports().supabase);
}

/** The codes that the auth service has mailed, oldest first. */
export async function readAuthMail({ authMail }: SupabaseAddress): Promise<AuthMail[]> {
  if ('logFile' in authMail) {
    const log = await readFile(authMail.logFile, 'utf8');
    const entries = log.matchAll(/^To: (.+)\nSubject: (.+)\n\n.*\b(\d{6})$/gm);
    return [...entries].map(([, to, subject, code]) => ({ to, subject, code }));
  }
  const reply = await fetch(`${authMail.mailpitUrl}/api/v1/messages?limit=500`);
  const { messages } = (await reply.json()) as {
    messages: { To: { Address: string }[]; Subject: string }[];
  };
  return messages.reverse().flatMap(({ To, Subject }) => {
    const code = /\b\d{6}\b/.exec(Subject)?.[0];
    return code ? [{ to: To[0].Address, subject: Subject, code }] : [];
  });
}
