import type { LatLon } from '@domain/geo';
import { mergeEntries, SECTIONS } from '@domain/logbook';
import {
  type Waypoint,
  type WaypointEdit,
  waypointEditSchema,
  waypointReceiptSchema,
} from '@domain/waypoint';
import { idSchema } from '@domain/wire';
import { z } from 'zod';

import type { Clock } from '@/shared/device/clock';
import type { LogbookCopy } from '@/shared/logbook/logbook-copy';
import type { Reason } from '@/shared/outbox/backlog';
import type { Outbox } from '@/shared/outbox/outbox';
import type { Server } from '@/shared/supabase/server';

export const WAYPOINT_CHANGES = 'waypoint';

export interface KeptWaypoint extends Waypoint {
  /** Set while the server lacks this phone's latest change. */
  unsent?: { refusal: Reason | null };
}

/** The server's waypoints, with this phone's unsent changes laid over them. Nothing here needs signal. */
export interface WaypointBook {
  /** Those that the server refused come besides the count, so that no limit hides them. */
  newest(accountId: string, count: number): Promise<KeptWaypoint[]>;
  add(accountId: string, name: string, position: LatLon): Promise<string>;
  /** Give only what has changed, so that another phone's change to the rest stands. */
  edit(accountId: string, waypoint: Waypoint, changes: { name?: string; position?: LatLon }): Promise<void>;
  remove(accountId: string, id: string): Promise<void>;
  /** Puts them at the back of the queue, behind any deletion that makes room for them. */
  retryRefused(accountId: string): Promise<void>;
}

interface Setup {
  clock: Clock;
  server: Server;
  outbox: Outbox;
  copy: LogbookCopy;
  newId(): string;
}

export function createWaypointBook({ clock, server, outbox, copy, newId }: Setup): WaypointBook {
  const now = (): string => new Date(clock.now()).toISOString();
  const lastTried = new Map<string, string>();

  const queue = outbox.register({
    name: WAYPOINT_CHANGES,
    schema: z.object({ id: idSchema, edit: waypointEditSchema.nullable() }),
    async send([{ id, edit }], call) {
      const tried = JSON.stringify(edit);
      lastTried.set(id, tried);
      const { part, waypoint } = await (edit
        ? server.rpc('save_waypoint', () => ({ waypoint: edit, clock: now() }), waypointReceiptSchema, call)
        : server.rpc('delete_waypoint', { waypoint_id: id }, waypointReceiptSchema, call));
      // A reconnection starts a new try past a slow one, whose reply may then come after a later change's.
      if (call.accountId && lastTried.get(id) === tried) {
        await copy.amend(call.accountId, 'waypoints', { id, part, entry: waypoint });
      }
    },
  });

  const change = (accountId: string, id: string, edit: WaypointEdit | null): Promise<void> =>
    queue.add(accountId, [{ id, edit }], { key: id });

  async function retryRefused(accountId: string): Promise<void> {
    for (const { payload, refusal } of await queue.list(accountId)) {
      if (refusal) await change(accountId, payload.id, payload.edit);
    }
  }

  return {
    retryRefused,

    async newest(accountId, count) {
      // The queue is read first: a change that leaves it meanwhile is then in one or the other.
      const waiting = await queue.list(accountId);
      const changed = new Set(waiting.map(({ key }) => key));
      const copied = await copy.first(accountId, 'waypoints', count + changed.size);
      let room = count;
      return mergeEntries<KeptWaypoint>(
        SECTIONS.waypoints.placeOf,
        copied.filter(({ id }) => !changed.has(id)),
        waiting.flatMap(({ payload: { edit }, refusal }) => (edit ? { ...edit, unsent: { refusal } } : [])),
      ).filter(({ unsent }) => unsent?.refusal || room-- > 0);
    },

    async add(accountId, name, { lat, lon }) {
      const id = newId();
      await change(accountId, id, {
        id,
        name,
        lat,
        lon,
        created_at: now(),
        renamed_at: null,
        moved_at: null,
      });
      return id;
    },

    async edit(accountId, waypoint, { name, position }) {
      const { id, created_at } = waypoint;
      const earlier = (await queue.list(accountId)).find(({ key }) => key === id)?.payload.edit;
      const { lat, lon } = position ?? waypoint;
      await change(accountId, id, {
        id,
        created_at,
        name: name ?? waypoint.name,
        lat,
        lon,
        renamed_at: name ? now() : (earlier?.renamed_at ?? null),
        moved_at: position ? now() : (earlier?.moved_at ?? null),
      });
    },

    async remove(accountId, id) {
      await change(accountId, id, null);
      await retryRefused(accountId);
    },
  };
}
