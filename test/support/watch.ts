import { LIMITS } from '@domain/limits';
import { trackPageSchema, watchListSchema } from '@domain/watch';

import { rpc, sql } from '../../dev/stack';
import { reportedFix, tripReport } from '../../dev/stack/trips';
import { minutesAgo, SPOT } from './alerts';

/** Starts a trip through the app's own request, shared with those addresses, and gives the ways to go on. */
export async function setSail(mariner, chosen, plan = {}) {
  const { contacts } = await rpc(mariner, 'list_contacts');
  const { trip } = tripReport({
    aboard: 2,
    contact_ids: contacts.filter(({ email }) => chosen.includes(email)).map(({ link_id }) => link_id),
    ...plan,
  });
  const send = (fixes = []) => rpc(mariner, 'report_trip', { trip, fixes, clock: minutesAgo(0) });
  await send();
  return {
    id: trip.id,
    /** By default each fix is the next of the track, taken now at SPOT. */
    async report(wanted = [{}]) {
      const fixes = wanted.map((changes) => {
        const next = (trip.last_fix?.seq ?? 0) + 1;
        const fix = reportedFix(next, SPOT, { battery_pct: 41, ...changes });
        if (fix.seq >= next) trip.last_fix = fix;
        return fix;
      });
      while (fixes.length > 0) await send(fixes.splice(0, LIMITS.fixesPerRequest));
    },
    change(changes) {
      Object.assign(trip, changes, { revision: trip.revision + 1 });
      return send();
    },
  };
}

/** Moves the server's clock on for one trip, by making all its times that much older. */
export function ageTrip({ id }, interval) {
  return sql(
    `update trips set started_at = started_at - t, last_fix_at = last_fix_at - t, ended_at = ended_at - t,
       expected_return_at = expected_return_at - t
     from (select $2::interval as t) span where id = $1`,
    [id, interval],
  );
}

/** A winding track out of the Ría de Vigo, with a fix every `everyS`, that has just reached SPOT. */
export function passage(length, everyS) {
  return Array.from({ length }, (_, n) => {
    const toGo = 1 - n / (length - 1);
    return {
      seq: n + 1,
      lat: SPOT.lat - 0.02 * Math.sin(toGo * Math.PI) + 0.004 * Math.sin(toGo * 4 * Math.PI),
      lon: SPOT.lon + 0.18 * toGo,
      at: minutesAgo(((length - 1 - n) * everyS) / 60),
    };
  });
}

export const watchedBy = async (contact) =>
  watchListSchema.strict().parse(await rpc(contact, 'watched_mariners')).mariners;

export const pollTrack = async (contact, { id }, after = 0) =>
  trackPageSchema.strict().parse(await rpc(contact, 'watch_trip', { trip_id: id, after }));
