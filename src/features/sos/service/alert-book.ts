import { parseJson } from '@/shared/parse-json';
import { warn } from '@/shared/warn';
import { isWaiting, type OwnAlert, ownAlertSchema } from '@/store/own-alert';

import type { SosSetup } from './setup';

/** This phone's alerts. Memory is the truth and SQLite follows, so a disk that refuses stops nothing. */
export interface AlertBook {
  /** Reads the unfinished alerts, once. False while SQLite will not give them. */
  load(): Promise<boolean>;
  isLoaded(): boolean;
  /** Of every account, in the order made. */
  all(): OwnAlert[];
  /** The signed-in account's, in the order made. */
  own(): OwnAlert[];
  get(id: string): OwnAlert | undefined;
  save(alert: OwnAlert): void;
  /** For a change that is not worth a write. */
  touch(alert: OwnAlert): void;
  discard(id: string): void;
  /** Resolves when the writes so far have ended, well or not. */
  written(): Promise<unknown>;
  /** Newest first, the finished ones too. */
  history(): Promise<OwnAlert[]>;
  subscribe(listener: () => void): void;
  /** For a reading that succeeds late. */
  onLoad(listener: () => void): void;
}

const DISK_RETRY_MS = 5000;

/** Whether a restart can leave it on the disk. */
function isFinished(alert: OwnAlert): boolean {
  if (alert.countdown || isWaiting(alert)) return false;
  return alert.dismissed || (alert.kind === 'test' && !alert.refusal);
}

export function createAlertBook({ clock, database, session }: SosSetup): AlertBook {
  let alerts = new Map<string, OwnAlert>();
  const unwritten = new Set<string>();
  const listeners = new Set<() => void>();
  let loaded = false;
  let onLoad: (() => void) | undefined;
  let loading: Promise<boolean> | undefined;
  let writing: Promise<unknown> = Promise.resolve();
  let callOffRetry: (() => void) | undefined;

  const accountId = (): string => session.state.getState().account?.id ?? '';
  const all = (): OwnAlert[] => [...alerts.values()];
  const own = (): OwnAlert[] => all().filter((alert) => alert.accountId === accountId());
  const announce = (): void => listeners.forEach((listener) => listener());

  async function select(where: string, values: string[] = []): Promise<[string, OwnAlert][]> {
    // By rowid, since the phone's clock may have been changed between two alerts.
    const rows = await database.all<{ alert: string }>(
      `SELECT alert FROM own_alerts WHERE ${where} ORDER BY rowid`,
      values,
    );
    return rows
      .flatMap((row) => parseJson(row.alert, ownAlertSchema) ?? [])
      .map((alert) => [alert.id, alert]);
  }

  function retryLater(cause: unknown): void {
    warn('SQLite refused an alert')(cause);
    callOffRetry ??= clock.after(DISK_RETRY_MS, () => {
      callOffRetry = undefined;
      void load();
      for (const id of [...unwritten]) write(id);
    });
  }

  function load(): Promise<boolean> {
    loading ??= select('NOT finished').then(
      (stored) => {
        alerts = new Map([...stored.filter(([id]) => !unwritten.has(id)), ...alerts]);
        loaded = true;
        announce();
        onLoad?.();
        return true;
      },
      (cause: unknown) => {
        loading = undefined;
        retryLater(cause);
        return false;
      },
    );
    return loading;
  }

  function write(id: string): void {
    const alert = alerts.get(id);
    unwritten.add(id);
    const statement = alert
      ? database.runFirst(
          `INSERT INTO own_alerts (id, account_id, raised_at, finished, alert) VALUES (?, ?, ?, ?, ?)
           ON CONFLICT (id) DO UPDATE
           SET raised_at = excluded.raised_at, finished = excluded.finished, alert = excluded.alert`,
          [id, alert.accountId, alert.raisedAt, Number(isFinished(alert)), JSON.stringify(alert)],
        )
      : database.runFirst('DELETE FROM own_alerts WHERE id = ?', [id]);
    writing = statement.then(() => alerts.get(id) === alert && unwritten.delete(id), retryLater);
  }

  return {
    load,
    isLoaded: () => loaded,
    all,
    own,
    get: (id) => alerts.get(id),
    written: () => writing,
    subscribe: (listener) => void listeners.add(listener),
    onLoad: (listener) => void (onLoad = listener),

    save(alert) {
      alerts.set(alert.id, alert);
      write(alert.id);
      announce();
    },

    touch(alert) {
      alerts.set(alert.id, alert);
      announce();
    },

    discard(id) {
      alerts.delete(id);
      write(id);
      announce();
    },

    async history() {
      const known = new Map(await select('account_id = ?', [accountId()]));
      for (const alert of own()) known.set(alert.id, alert);
      return [...known.values()].filter((alert) => !alert.countdown).reverse();
    },
  };
}
