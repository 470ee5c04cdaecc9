import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import WebSocket from 'ws';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SosSetup } from '@/features/sos/service/setup';
import { createSosService, type SosService } from '@/features/sos/service/sos-service';
import { createTripService, type TripService } from '@/features/trips/service/trip-service';
import { createDatabase } from '@/shared/database/database';
import type { Sql } from '@/shared/database/sql';
import { type Clock, createClock } from '@/shared/device/clock';
import type { DeviceFix } from '@/shared/device/fix';
import { createFixDater } from '@/shared/device/fix-times';
import type { Keychain } from '@/shared/device/keychain';
import { shareLocation } from '@/shared/device/location-sharing';
import { createOutbox } from '@/shared/outbox/outbox';
import { createAuth } from '@/shared/supabase/auth';
import type { Connection } from '@/shared/supabase/connection';
import { createServer } from '@/shared/supabase/server';
import { createSession } from '@/shared/supabase/session';
import { NO_ALERTS } from '@/store/useSosStore';
import { NO_TRIP, type TripState } from '@/store/useTripStore';

import { type Hardware, takeReading } from './hardware';

// A phone has a WebSocket. Node 20 has none, and supabase-js will not make a client without.
Object.assign(globalThis, { WebSocket: globalThis.WebSocket ?? WebSocket });

/** One run of the app: its real modules, on simulated hardware. */
export interface AppProcess extends Pick<
  SosSetup,
  'clock' | 'database' | 'session' | 'auth' | 'server' | 'outbox' | 'backgroundLocation' | 'store'
> {
  sos: SosService;
  trips: TripService;
  tripStore: StoreApi<TripState>;
  /** What loading the bundle sets off. */
  start(): Promise<void>;
  /** The system's side: `reconnect`, `foreground` (boolean) and `fixes` (DeviceFix[]). */
  system: EventEmitter;
  kill(): void;
}

export interface Surroundings extends Omit<Connection, 'clock'> {
  hardware: Hardware;
  disk: Sql;
  trueClock: Pick<Clock, 'now' | 'after'>;
}

export function startApp({ hardware, disk, trueClock, ...address }: Surroundings): AppProcess {
  const system = new EventEmitter();
  const timers = new Set<() => void>();
  let alive = true;

  /** A dead process starts nothing, and hears the end of nothing. */
  async function whileAlive<T>(work: () => Promise<T> | T): Promise<T> {
    const gate = (): Promise<void> => new Promise((pass) => alive && pass());
    if (!alive) await gate();
    return (async () => work())().finally(gate);
  }

  const unlocked = <T>(work: () => T): Promise<T> =>
    whileAlive(() => {
      if (hardware.keychainLocked) throw new Error('The keychain is locked');
      return work();
    });
  const keychain: Keychain = {
    read: (key) => unlocked(() => hardware.keychain.get(key) ?? null),
    write: (key, value) => unlocked(() => void hardware.keychain.set(key, value)),
    remove: (key) => unlocked(() => void hardware.keychain.delete(key)),
  };

  // As on Android at its strictest: no timer fires in the background.
  const clock = createClock(
    () => trueClock.now() + hardware.clockSkewMs,
    (delayMs, action) => {
      const callOff = trueClock.after(delayMs, () => alive && hardware.inForeground && action());
      timers.add(callOff);
      return () => void (timers.delete(callOff) && callOff());
    },
  );
  system.on('foreground', (inForeground) => inForeground && clock.catchUp());

  const database = createDatabase(async () => ({
    exec: (script) => whileAlive(() => disk.exec(script)),
    run: (statement, values) => whileAlive(() => disk.run(statement, values)),
    all: (statement, values) => whileAlive(() => disk.all(statement, values)),
  }));
  const connection: Connection = {
    ...address,
    clock,
    fetch: (url, request) => whileAlive(() => address.fetch(url, request)),
  };
  const session = createSession(connection, keychain);
  const core = {
    clock,
    database,
    session,
    auth: createAuth(connection, session),
    server: createServer(connection, session),
    store: createStore(() => NO_ALERTS),
    readBatteryPct: async () => hardware.batteryPct,
    newId: randomUUID,
    onReconnect: (listener: () => void) => system.on('reconnect', listener),
    onForegroundChange: (listener: (inForeground: boolean) => void) => system.on('foreground', listener),
    backgroundLocation: shareLocation({
      startUpdates: (need) =>
        whileAlive(() => {
          if (!hardware.locationPermitted || !hardware.inForeground) throw new Error('Not allowed');
          hardware.locationUpdates = need;
        }),
      stopUpdates: () => whileAlive(() => void (hardware.locationUpdates = null)),
    }),
  };
  const outbox = createOutbox(core);
  const correctTimestamps = createFixDater();
  const sos = createSosService({
    ...core,
    outbox,
    location: {
      lastKnown: async () => (hardware.locationPermitted ? hardware.lastKnown : null),
      current: () => whileAlive(() => takeReading(hardware, clock.now())),
      defineTask: (onFixes) =>
        system.on('fixes', (fixes: DeviceFix[]) => onFixes(correctTimestamps(fixes, clock.now()))),
    },
    locationNotice: () => ({ title: 'Vigiamar', body: 'SOS' }),
    reminder: {
      schedule: (at) => whileAlive(() => void (hardware.reminderAt = at)),
      cancel: () => whileAlive(() => void (hardware.reminderAt = null)),
    },
    isInForeground: () => hardware.inForeground,
  });

  const tripStore = createStore(() => NO_TRIP);
  const trips = createTripService({
    ...core,
    outbox,
    store: tripStore,
    locationNotice: () => ({ title: 'Vigiamar', body: 'Trip' }),
    getEndUploadNotice: () => ({ title: 'Vigiamar', body: 'Trip ended' }),
    reminder: {
      schedule: (at) => whileAlive(() => void (hardware.returnReminderAt = at)),
      cancel: () => whileAlive(() => void (hardware.returnReminderAt = null)),
    },
  });
  const start = async (): Promise<void> => void (await Promise.all([sos.start(), trips.start()]));

  function kill(): void {
    alive = false;
    timers.forEach((callOff) => callOff());
    system.removeAllListeners();
  }

  return { ...core, outbox, sos, trips, tripStore, system, start, kill };
}
