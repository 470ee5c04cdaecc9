export const LOOPBACK = '127.0.0.1';

/** `npm run dev` and the tests have a stack each, so that a test run never wipes the demo's data. */
export const DEMO_BASE_PORT = 54321;
/** Below the ports that systems lend to outgoing connections, of which the tests make thousands. */
const TEST_BASE_PORT = 24321;
/** Where a phone's development build looks for the app. */
const METRO_PORT = 8081;

export interface Ports {
  /** Supabase takes this port and the nine after it. */
  supabase: number;
  smtp: number;
  /** The push fake, which also gives out the captured messages and takes faults. */
  senders: number;
  app: number;
  /** The page that shows those messages. */
  messages: number;
  /** The fake store, and the page that controls it. */
  store: number;
}

export function ports(): Ports {
  const base = Number(process.env.VIGIAMAR_PORT || TEST_BASE_PORT);
  if (!Number.isInteger(base) || base < 1024 || base > 65500) {
    throw new Error('Set VIGIAMAR_PORT to a port between 1024 and 65500, or leave it unset.');
  }
  const app = base === DEMO_BASE_PORT ? METRO_PORT : base + 12;
  return { supabase: base, smtp: base + 10, senders: base + 11, app, messages: base + 13, store: base + 14 };
}

export function localUrl(port: number): string {
  return `http://${LOOPBACK}:${port}`;
}

/** Seeding and tests create logins and wipe data, so they never touch a server elsewhere. */
export function assertLoopback(url: string): void {
  const { hostname } = new URL(url);
  if (![LOOPBACK, 'localhost', '[::1]'].includes(hostname)) {
    throw new Error(`Seeding and tests need a Supabase on this computer, and ${hostname} is not loopback.`);
  }
}
