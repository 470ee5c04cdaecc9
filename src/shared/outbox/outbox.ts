import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/shared/database/database';
import { savedValuesIn } from '@/shared/database/saved-values';
import type { Sql } from '@/shared/database/sql';
import type { Clock } from '@/shared/device/clock';
import { restoreAccount } from '@/shared/supabase/last-account';
import type { Server } from '@/shared/supabase/server';
import type { Session } from '@/shared/supabase/session';

import { type Backlog, createTally, NO_BACKLOG } from './backlog';
import { AT_REST, createLane, type LaneStatus, type Parcel } from './lane';
import { createLinkProbe } from './link-probe';
import * as items from './routine-items';

export interface OutboxState extends Backlog {
  sos: LaneStatus;
}

export interface Queue<Payload> {
  /**
   * Stores items and starts sending. One with a `key` replaces what waits under that key. `alongside`
   * makes the caller's own writes in the same transaction. Rejects if SQLite does.
   */
  add(
    accountId: string,
    payloads: Payload[],
    options?: { key?: string; alongside?: (sql: Sql) => Promise<unknown> },
  ): Promise<void>;
  list(accountId: string): Promise<items.QueuedItem<Payload>[]>;
}

export interface Outbox {
  state: StoreApi<OutboxState>;
  /** Finds out who is signed in, and from then on tries at each reconnection and return. Idempotent. */
  start(): Promise<void>;
  /** Does whatever is due, also with timers frozen. Idempotent. Resolves when the lanes rest. */
  step(): Promise<void>;
  /** Tries everything at once, and starts the retry series anew. */
  reconnect(): Promise<void>;
  /** Names what waits in the alerts lane, oldest first. It comes from memory, so that no disk can stop it. */
  carryAlerts(waiting: () => Parcel[]): void;
  /** Tries the alerts at once, for something that the user has just done. */
  hurryAlerts(): void;
  register<Payload>(kind: items.ItemKind<Payload>): Queue<Payload>;
  retryFailed(kind?: string): Promise<void>;
  discardFailed(kind: string, key?: string): Promise<void>;
}

export interface OutboxSetup {
  clock: Clock;
  database: Database;
  server: Server;
  session: Session;
  onReconnect(listener: () => void): unknown;
  onForegroundChange(listener: (inForeground: boolean) => void): unknown;
}

export function createOutbox({ clock, database, server, session, ...device }: OutboxSetup): Outbox {
  const state = createStore<OutboxState>(() => ({ sos: AT_REST, ...NO_BACKLOG }));
  const kinds = new Map<string, items.ItemKind<unknown>>();
  const accountId = (): string => session.state.getState().account?.id ?? '';
  let alerts = (): Parcel[] => [];
  let started: Promise<void> | undefined;

  const tally = createTally(database, accountId, (backlog) => state.setState(backlog));
  const probe = createLinkProbe(clock, server, reconnect);

  // The alerts lane has two tracks, so that an SOS passes a report or a test that is failing.
  const distress = createLane({
    clock,
    next: (passed) => alerts().find(({ id, refuse }) => !refuse && !passed.has(id)),
    onStatus(sos) {
      const wasTrying = state.getState().sos.trying;
      state.setState({ sos });
      probe.follow(sos);
      // On a thin link, polls, tile downloads or a batch of fixes would starve the SOS.
      server.setUrgentOnly(sos.trying);
      if (sos.trying) routine.interrupt();
      else if (wasTrying) void routine.step();
    },
  });
  const otherAlerts = createLane({ clock, next: () => alerts().find(({ refuse }) => refuse) });
  const routine = createLane({
    clock,
    async next(_passed, share) {
      await tally.ensure();
      return state.getState().sos.trying
        ? undefined
        : items.oldestParcel({ database, kinds, tally }, accountId(), share);
    },
  });

  async function afterChange(): Promise<void> {
    await tally.recount();
    void routine.step();
  }

  async function sendWhatWaits(): Promise<void> {
    await Promise.all([distress.step().then(routine.step), otherAlerts.step()]);
  }

  async function step(): Promise<void> {
    clock.catchUp();
    await Promise.all([sendWhatWaits(), probe.settled()]);
  }

  function reconnect(): Promise<void> {
    routine.interrupt();
    for (const lane of [distress, otherAlerts, routine]) lane.restart();
    session.overtakeRefresh();
    return sendWhatWaits();
  }

  async function start(): Promise<void> {
    device.onReconnect(() => {
      void reconnect();
      clock.catchUp();
    });
    device.onForegroundChange((inForeground) => inForeground && void reconnect());
    session.state.subscribe(({ account }, before) => {
      if (account?.id !== before.account?.id) state.setState(NO_BACKLOG);
      void reconnect();
    });
    await restoreAccount(session, savedValuesIn(database));
    void step();
  }

  return {
    state,
    step,
    reconnect,
    start: () => (started ??= start()),

    carryAlerts(waiting) {
      alerts = waiting;
    },

    hurryAlerts() {
      for (const lane of [distress, otherAlerts]) {
        lane.restart();
        void lane.step();
      }
    },

    register(kind) {
      kinds.set(kind.name, kind);
      return {
        async add(owner, payloads, { key, alongside } = {}) {
          await database.transaction(async (sql) => {
            await alongside?.(sql);
            await items.insertItems(
              sql,
              { accountId: owner, kind: kind.name, key: key ?? null, queuedAt: clock.now() },
              payloads,
            );
          });
          await afterChange();
        },
        list: (owner) => items.listItems(database, owner, kind),
      };
    },

    async retryFailed(kind) {
      await items.requeueFailed(database, accountId(), kind ?? null);
      routine.interrupt();
      routine.restart();
      await afterChange();
    },

    async discardFailed(kind, key) {
      await items.deleteFailed(database, accountId(), kind, key ?? null);
      await afterChange();
    },
  };
}
