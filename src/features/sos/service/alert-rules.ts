import { isOpen } from '@domain/alert';
import type { AlertReply, AlertRequest, SentFix } from '@domain/alert-request';

import { betterFix, type DeviceFix } from '@/shared/device/fix';
import { isLive, isWaiting, type OwnAlert, phaseOf } from '@/store/own-alert';
import { COUNTDOWN_MS, type SosState } from '@/store/useSosStore';

const MINUTE_MS = 60_000;
const LOW_BATTERY_PCT = 15;
const LATE_RETURN_MS = 10 * MINUTE_MS;

export function isLiveSos(alert: OwnAlert): boolean {
  return alert.kind === 'sos' && isLive(alert);
}

export function isCountingSos(alert: OwnAlert): boolean {
  return alert.kind === 'sos' && alert.countdown !== null;
}

export function isUnsentTest(alert: OwnAlert): boolean {
  return alert.kind === 'test' && phaseOf(alert) === 'queued';
}

/**
 * The alerts to send now, oldest first. A queued "I'm safe" is withheld until a newer SOS is confirmed: if the
 * link dropped between the two requests, everyone would be told "safe" while the mariner needs help.
 */
export function selectSendable(alerts: OwnAlert[]): OwnAlert[] {
  const waiting = alerts.filter(isWaiting);
  const hasUnconfirmedSos = alerts.some(
    (alert) => isCountingSos(alert) || (isLiveSos(alert) && alert.sentAt === null),
  );
  return hasUnconfirmedSos ? waiting.filter((alert) => alert.safeAt === null) : waiting;
}

/**
 * The alert with something new for the server. The number also keeps pace with the seconds since the
 * raising, so it still rises after a restart that lost the latest writes.
 */
export function revised(alert: OwnAlert, now: number): OwnAlert {
  const seconds = Math.min(Math.floor((now - alert.raisedAt) / 1000), 2 ** 30);
  return { ...alert, seq: Math.max(alert.seq + 1, seconds) };
}

export function raised(alert: OwnAlert, now: number): OwnAlert {
  return revised({ ...alert, countdown: null, raisedAt: Math.min(alert.raisedAt, now) }, now);
}

export function counting(alert: OwnAlert, now: number, repeated = false): OwnAlert {
  const deadline = now + COUNTDOWN_MS;
  return { ...alert, raisedAt: deadline, countdown: { deadline, repeated } };
}

/** When the alert next needs attention: the end of its countdown, or its next position update. */
export function dueAt(alert: OwnAlert): number | null {
  if (alert.countdown) return alert.countdown.deadline;
  if (!isLiveSos(alert) || isWaiting(alert) || alert.confirmedAt === null) return null;
  const sparing = alert.batteryPct !== null && alert.batteryPct < LOW_BATTERY_PCT;
  return alert.confirmedAt + (sparing ? 5 : 1) * MINUTE_MS;
}

/** What the passing of time makes of an alert: the same object, if nothing. */
export function advanced(alert: OwnAlert, now: number, inForeground: boolean): OwnAlert {
  const due = dueAt(alert);
  if (due === null) return alert;
  if (!alert.countdown) {
    const clockSetBack = now < (alert.confirmedAt ?? 0);
    return now >= due || clockSetBack ? revised(alert, now) : alert;
  }
  if (due - now > COUNTDOWN_MS) return counting(alert, now, alert.countdown.repeated);
  if (now < due) return alert;
  const cameBackLate = inForeground && now - due > LATE_RETURN_MS && !alert.countdown.repeated;
  return cameBackLate ? counting(alert, now, true) : raised(alert, now);
}

/** The alert with a fix that the boat has had. A report's position is the danger's, and stays. */
export function withFix(alert: OwnAlert, fix: DeviceFix, now: number): OwnAlert {
  return {
    ...alert,
    fix: alert.kind === 'report' ? alert.fix : betterFix(alert.fix, fix, now),
    raisedFix: fix.at <= alert.raisedAt ? betterFix(alert.raisedFix, fix, now) : alert.raisedFix,
  };
}

/** The alert with what the server says of it, unless it already holds something that was said later. */
export function withProgress(alert: OwnAlert, progress: AlertReply, now: number): OwnAlert {
  if (alert.progress && Date.parse(progress.server_time) < Date.parse(alert.progress.server_time))
    return alert;
  // Open after the server has heard "I'm safe" means that an operator reopened it.
  const reopened = isOpen(progress.state) && !isWaiting(alert) && alert.kind === 'sos';
  return {
    ...alert,
    ...(reopened && { safeAt: null, dismissed: false }),
    progress,
    refusal: null,
    sentAt: alert.sentAt ?? now,
  };
}

function instant(time: number): string {
  return new Date(time).toISOString();
}

function toSentFix({ lat, lon, at, accuracyM }: DeviceFix): SentFix {
  return { lat, lon, at: instant(at), accuracy_m: accuracyM && Math.ceil(accuracyM) };
}

export function toRequest(alert: OwnAlert, now: number): AlertRequest {
  const fix = alert.fix && toSentFix(alert.fix);
  const common = {
    id: alert.id,
    state: alert.safeAt === null ? ('open' as const) : ('cancelled' as const),
    seq: alert.seq,
    clock: instant(now),
    raised_at: instant(alert.raisedAt),
    raised_fix: alert.raisedFix && toSentFix(alert.raisedFix),
    battery_pct: alert.batteryPct,
  };
  if (alert.kind !== 'report') {
    return { ...common, kind: alert.kind, fix, aboard: alert.aboard, follows: alert.follows };
  }
  if (!fix || !alert.report) throw new Error('A report needs a position and a type');
  return { ...common, kind: 'report', fix, target_type: alert.report.targetType, note: alert.report.note };
}

/** A new countdown dismisses the previous SOS, but its "I'm safe" stays visible until the server confirms it. */
function isVisible(alert: OwnAlert): boolean {
  return !alert.dismissed || phaseOf(alert) === 'cancelling';
}

export function toView(own: OwnAlert[]): Omit<SosState, 'loaded'> {
  const pressed = own.find((alert) => alert.countdown);
  const newestFirst = own.filter((alert) => !alert.countdown && isVisible(alert)).reverse();
  return {
    countdown: pressed?.countdown
      ? {
          id: pressed.id,
          kind: pressed.kind === 'test' ? 'test' : 'sos',
          deadline: pressed.countdown.deadline,
        }
      : null,
    emergency: newestFirst.find(isLiveSos) ?? newestFirst.find(({ kind }) => kind === 'sos') ?? null,
    test: newestFirst.find(({ kind }) => kind === 'test') ?? null,
    reports: newestFirst.filter(({ kind }) => kind === 'report').reverse(),
  };
}
