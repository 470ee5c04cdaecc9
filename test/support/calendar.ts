import { setTimeout as sleep } from 'node:timers/promises';

import { millisecondsInDay } from 'date-fns/constants';

const MIDNIGHT_MARGIN_MS = 60_000;

/** Returns a fixed-offset zone in which `now` is between 12:00 and 13:00, so the local date cannot change in a test. */
export function getMiddayTimeZone(now = Date.now()) {
  const offsetHours = 12 - new Date(now).getUTCHours();
  // Etc/GMT names invert the offset's sign.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Waits for 00:00 UTC, when the daily drift limit resets, if that is within MIDNIGHT_MARGIN_MS. */
export async function waitIfNearUtcMidnight() {
  const remainingMs = millisecondsInDay - (Date.now() % millisecondsInDay);
  if (remainingMs < MIDNIGHT_MARGIN_MS) await sleep(remainingMs);
}
