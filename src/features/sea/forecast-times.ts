import type { PlanLimits } from '@domain/entitlement';
import { STEPS_PER_DAY } from '@domain/sea-conditions';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

/** 00:00, 03:00… by the phone's clock on each day of a plan's window, also on a day when the clocks change. */
export function forecastTimes({ past_days, forecast_days }: PlanLimits, now: number): number[] {
  return Array.from({ length: (past_days + forecast_days) * STEPS_PER_DAY }, (_, step) => {
    const day = addDays(startOfDay(now), Math.floor(step / STEPS_PER_DAY) - past_days);
    return setHours(day, ((step % STEPS_PER_DAY) * 24) / STEPS_PER_DAY).getTime();
  });
}
