import { type LoggedAlert, mergeEntries, SECTIONS } from '@domain/logbook';

import type { LogbookCopy } from '@/shared/logbook/logbook-copy';
import { type AlertPhase, isLive, isWaiting, type OwnAlert, phaseOf } from '@/store/own-alert';

export interface AlertEntry extends Omit<LoggedAlert, 'state'> {
  phase: Exclude<AlertPhase, 'countdown'>;
  ongoing: boolean;
  refusal?: OwnAlert['refusal'];
}

/** The server's alerts, with what only this phone knows laid over them. */
export interface AlertLog {
  /** Leaves out the ended ones that were raised before `since`. */
  newest(accountId: string, count: number, since: number): Promise<AlertEntry[]>;
  find(accountId: string, id: string): Promise<AlertEntry | null>;
}

function fromServer(alert: LoggedAlert): AlertEntry {
  return { ...alert, phase: alert.state, ongoing: SECTIONS.alerts.placeOf(alert).ongoing };
}

function fromPhone(own: OwnAlert, timeline: LoggedAlert['timeline'] = []): AlertEntry {
  const { id, kind, fix, report, progress, refusal } = own;
  const phase = phaseOf(own);
  return {
    id,
    kind,
    refusal,
    timeline,
    phase: phase === 'countdown' ? 'queued' : phase,
    ongoing: isWaiting(own) || (kind !== 'test' && isLive(own) && !own.dismissed),
    raised_at: progress?.raised_at ?? new Date(own.raisedAt).toISOString(),
    target_type: report?.targetType ?? 'self',
    note: report?.note || null,
    fix: fix && { lat: fix.lat, lon: fix.lon, at: new Date(fix.at).toISOString(), accuracy_m: fix.accuracyM },
    battery_pct: own.batteryPct,
    ending: progress?.ending ?? null,
  };
}

/** Whichever of the two has the later news. */
function reconcile(own: OwnAlert, copied: LoggedAlert | null): AlertEntry {
  const copiedUpTo = copied?.timeline.at(-1)?.at;
  if (!copied || !copiedUpTo) return fromPhone(own);
  const heardUpTo = (own.progress?.ending ?? own.progress?.acknowledgement)?.at ?? copiedUpTo;
  return phaseOf(own) === 'cancelling' || Date.parse(heardUpTo) > Date.parse(copiedUpTo)
    ? fromPhone(own, copied.timeline)
    : fromServer(copied);
}

export function createAlertLog(copy: LogbookCopy, raisedHere: () => Promise<OwnAlert[]>): AlertLog {
  return {
    async newest(accountId, count, since) {
      const own = await raisedHere();
      const copied = await copy.first(accountId, 'alerts', count + own.length);
      const byId = new Map(copied.map((alert) => [alert.id, alert]));
      return mergeEntries(
        ({ id, ongoing, raised_at }) => ({ id, ongoing, at: Date.parse(raised_at) }),
        copied.map(fromServer),
        own.map((alert) => reconcile(alert, byId.get(alert.id) ?? null)),
      )
        .slice(0, count)
        .filter(({ ongoing, raised_at }) => ongoing || Date.parse(raised_at) >= since);
    },

    async find(accountId, id) {
      const own = (await raisedHere()).find((alert) => alert.id === id);
      const copied = await copy.find(accountId, 'alerts', id);
      return own ? reconcile(own, copied) : copied && fromServer(copied);
    },
  };
}
