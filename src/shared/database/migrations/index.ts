import { savedValues } from './001-saved-values';
import { outbox } from './002-outbox';
import { alerts } from './003-alerts';
import { drifts } from './004-drifts';
import { seaCache } from './005-sea-cache';
import { trips } from './006-trips';
import { logbook } from './007-logbook';

/** A file's version is how many of these it has had. Add at the end, and never change a released one. */
export const MIGRATIONS = [savedValues, outbox, alerts, drifts, seaCache, trips, logbook];
