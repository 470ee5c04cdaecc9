import { database } from '@/shared/database';
import { onForegroundChange } from '@/shared/device/app-state';
import { backgroundLocation } from '@/shared/device/background-location';
import { readBatteryPct } from '@/shared/device/battery';
import { clock } from '@/shared/device/clock';
import { newId } from '@/shared/device/ids';
import { notifications } from '@/shared/device/notifications';
import { i18n } from '@/shared/i18n';
import { outbox } from '@/shared/outbox';
import { auth, server, session } from '@/shared/supabase/client';
import { useTripStore } from '@/store/useTripStore';

import { createTripService } from './trip-service';

const REMINDER_ID = 'trip-return';

export const trips = createTripService({
  store: useTripStore,
  clock,
  database,
  outbox,
  server,
  session,
  auth,
  backgroundLocation,
  locationNotice: () => i18n.t('trip.recording', { returnObjects: true }),
  getEndUploadNotice: () => i18n.t('trip.uploadingEnd', { returnObjects: true }),
  reminder: {
    schedule: (at) =>
      notifications.schedule({
        ...i18n.t('trip.reminder', { returnObjects: true }),
        id: REMINDER_ID,
        channel: 'updates',
        at,
      }),
    cancel: () => notifications.cancel(REMINDER_ID),
  },
  readBatteryPct,
  onForegroundChange,
  newId,
});

export const startTrips = trips.start;
