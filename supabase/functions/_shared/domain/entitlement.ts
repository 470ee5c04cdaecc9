import { z } from 'zod';

export const planSchema = z.enum(['free', 'pro', 'pro_plus']);
export type Plan = z.infer<typeof planSchema>;

export const TRIAL_DAYS = 14;
const DAY_MS = 86_400_000;

/** A null count is unlimited. */
export interface PlanLimits {
  waypoints: number | null;
  drifts_per_day: number | null;
  history_days: number | null;
  /** Whether the history shows alerts beside trips. */
  alert_history: boolean;
  /** Local calendar days of sea data, today included. */
  forecast_days: number;
  past_days: number;
  depth: boolean;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    waypoints: 0,
    drifts_per_day: 0,
    history_days: 7,
    alert_history: false,
    forecast_days: 1,
    past_days: 0,
    depth: false,
  },
  pro: {
    waypoints: 50,
    drifts_per_day: 3,
    history_days: 30,
    alert_history: true,
    forecast_days: 3,
    past_days: 0,
    depth: true,
  },
  pro_plus: {
    waypoints: null,
    drifts_per_day: 20,
    history_days: null,
    alert_history: true,
    forecast_days: 5,
    past_days: 7,
    depth: true,
  },
};

export interface PlanStanding {
  plan: Plan;
  plan_expires_at: string | null;
  trial_ends_at: string;
}

export function paidPlanAt({ plan, plan_expires_at }: PlanStanding, now: number): Plan | null {
  return plan !== 'free' && (plan_expires_at === null || now < Date.parse(plan_expires_at)) ? plan : null;
}

/** The paid plan while it is active, else Pro during the trial, else Free. */
export function entitlementAt(standing: PlanStanding, now: number): Plan {
  return paidPlanAt(standing, now) ?? (now < Date.parse(standing.trial_ends_at) ? 'pro' : 'free');
}

/** A day that has begun counts, so a new account has all 14, also on a phone whose clock is behind. */
export function trialDaysLeft({ trial_ends_at }: Pick<PlanStanding, 'trial_ends_at'>, now: number): number {
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil((Date.parse(trial_ends_at) - now) / DAY_MS)));
}
