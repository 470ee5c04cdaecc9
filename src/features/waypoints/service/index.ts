import { clock } from '@/shared/device/clock';
import { newId } from '@/shared/device/ids';
import { logbookCopy, rereadLogbook } from '@/shared/logbook';
import { outbox } from '@/shared/outbox';
import { server } from '@/shared/supabase/client';

import { createWaypointBook, WAYPOINT_CHANGES } from './waypoint-book';

export const waypointBook = createWaypointBook({ clock, server, outbox, copy: logbookCopy, newId });

outbox.state.subscribe(({ waiting }, before) => {
  if (waiting[WAYPOINT_CHANGES] !== before.waiting[WAYPOINT_CHANGES]) void rereadLogbook('waypoints');
});
