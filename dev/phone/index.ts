import type { Sql } from '@/shared/database/sql';
import { type Clock, clock as realClock } from '@/shared/device/clock';
import { toSignIn } from '@/shared/supabase/auth-service';
import { type AlertPhase, phaseOf } from '@/store/own-alert';
import type { SosState } from '@/store/useSosStore';

import { type FaultProxy, startFaultProxy } from '../link/fault-proxy';
import { type Account, localSupabase } from '../stack';
import { type AppProcess, startApp } from './app-process';
import { createControlledClock } from './controlled-clock';
import { createHardware, type Hardware, takeReading } from './hardware';
import { openNodeSqlite } from './node-sqlite';
import { createRadio } from './radio';

/** A phone in Node: the app's real session, outbox and services, on real SQLite and behind a fault proxy. */
export interface Phone {
  /** The running app, or the last one. A launch makes a new one, so do not keep it. */
  readonly app: AppProcess;
  hardware: Hardware;
  link: FaultProxy;
  /** `PRAGMA query_only = ON` makes it refuse writes. */
  disk: Sql;
  /** The true time. The app's own is `hardware.clockSkewMs` ahead. */
  clock: Pick<Clock, 'now' | 'after'>;
  state(): SosState;
  /** The phase of the real SOS, or null if there is none. */
  phase(): AlertPhase | null;
  /** Lets time pass. It stands still during real work, so `advance(0)` waits for that alone. */
  advance(ms: number): Promise<void>;
  kill(): void;
  /** Starts the app anew: opened by the user or, in the background, woken by the system. */
  launch(where?: 'foreground' | 'background'): Promise<void>;
  /** In the background no timer fires, and only location updates wake the app. */
  setForeground(inForeground: boolean): void;
  /** NetInfo reports a link. */
  reportLink(): void;
  /** Turning it off also makes NetInfo report a link. */
  setAirplaneMode(on: boolean): void;
  close(): Promise<void>;
}

export interface PhoneOptions extends Partial<Hardware> {
  /** Runs on the real clock, for timing. */
  realTime?: boolean;
}

const RECEIVER_TICK_MS = 5000;

/** A phone with the app open. It takes over the account's session, and will use up its refresh token. */
export async function startPhone(account: Account | null, options: PhoneOptions = {}): Promise<Phone> {
  const { realTime, ...fitted } = options;
  const controlled = createControlledClock();
  const clock = realTime ? realClock : controlled;
  const hardware = { ...createHardware(), ...fitted };
  const disk = openNodeSqlite();
  const link = await startFaultProxy({ clock });
  const radio = createRadio(link, () => hardware.airplaneMode);
  const address = { url: link.url, key: localSupabase().publishableKey, fetch: radio.fetch };
  const surroundings = { ...address, hardware, disk, trueClock: clock };

  let app = startApp(surroundings);
  let stopReceiver = clock.after(RECEIVER_TICK_MS, function tick(): void {
    stopReceiver = clock.after(hardware.locationUpdates?.intervalMs ?? RECEIVER_TICK_MS, tick);
    const fix = hardware.locationUpdates && takeReading(hardware, clock.now() + hardware.clockSkewMs);
    if (fix) app.system.emit('fixes', [fix]);
  });
  if (account) await app.session.replace(toSignIn(account.session, app.clock.now()));
  await app.start();

  function kill(): void {
    app.kill();
    radio.hangUp();
    disk.rollBackUnfinished();
  }

  const reportLink = (): void => void app.system.emit('reconnect');

  return {
    get app() {
      return app;
    },
    hardware,
    link,
    disk,
    clock,
    kill,
    reportLink,
    state: () => app.store.getState(),
    phase() {
      const { countdown, emergency } = app.store.getState();
      return countdown?.kind === 'sos' ? 'countdown' : emergency && phaseOf(emergency);
    },
    advance: (ms) =>
      realTime
        ? new Promise<void>((resume) => clock.after(ms, resume)).then(radio.settle)
        : controlled.advance(ms, radio.settle),
    launch(where = 'foreground') {
      kill();
      hardware.inForeground = where === 'foreground';
      app = startApp(surroundings);
      return app.start();
    },
    setForeground(inForeground) {
      hardware.inForeground = inForeground;
      app.system.emit('foreground', inForeground);
    },
    setAirplaneMode(on) {
      hardware.airplaneMode = on;
      if (!on) reportLink();
    },
    async close() {
      kill();
      stopReceiver();
      disk.close();
      await link.close();
    },
  };
}
