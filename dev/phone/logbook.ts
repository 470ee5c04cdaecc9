import { randomUUID } from 'node:crypto';

import { type AlertLog, createAlertLog } from '@/features/logbook/service/alert-log';
import { createTripLog, type TripLog } from '@/features/logbook/service/trip-log';
import { createWaypointBook, type WaypointBook } from '@/features/waypoints/service/waypoint-book';
import { createLogbookCopy, type LogbookCopy } from '@/shared/logbook/logbook-copy';

import type { Phone } from '.';

export interface PhoneLogbook {
  copy: LogbookCopy;
  trips: TripLog;
  alerts: AlertLog;
  waypoints: WaypointBook;
}

/** The logbook's real services, in the app that is running now. */
export function openLogbook({ app }: Phone): PhoneLogbook {
  const copy = createLogbookCopy({ ...app, onChange: () => undefined });
  return {
    copy,
    trips: createTripLog({ ...app, copy, recorder: app.trips }),
    alerts: createAlertLog(copy, app.sos.history),
    waypoints: createWaypointBook({ ...app, copy, newId: randomUUID }),
  };
}
