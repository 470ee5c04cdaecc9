import { database } from '@/shared/database';
import { isInForeground, onForegroundChange } from '@/shared/device/app-state';
import { backgroundLocation } from '@/shared/device/background-location';
import { readBatteryPct } from '@/shared/device/battery';
import { clock } from '@/shared/device/clock';
import { newId } from '@/shared/device/ids';
import { location } from '@/shared/device/location';
import { notifications } from '@/shared/device/notifications';
import { i18n } from '@/shared/i18n';
import { outbox } from '@/shared/outbox';
import { auth, server, session } from '@/shared/supabase/client';
import { usePositionStore } from '@/store/usePositionStore';
import { useSosStore } from '@/store/useSosStore';
import { useTripStore } from '@/store/useTripStore';

import { createSosService } from './sos-service';

const REMINDER_ID = 'sos-not-sent';

export const sos = createSosService({
  clock,
  database,
  session,
  auth,
  server,
  outbox,
  store: useSosStore,
  location,
  backgroundLocation,
  locationNotice: () => ({ title: i18n.t('pocket.locating.title'), body: i18n.t('pocket.locating.body') }),
  reminder: {
    schedule: (at) =>
      notifications.schedule({
        id: REMINDER_ID,
        at,
        channel: 'updates',
        title: i18n.t('pocket.unsent.title'),
        body: i18n.t('pocket.unsent.body'),
      }),
    cancel: () => notifications.cancel(REMINDER_ID),
  },
  readBatteryPct,
  isInForeground,
  onForegroundChange,
  newId,
});

usePositionStore.subscribe(({ fix }) => sos.takeFix(fix));
useTripStore.subscribe(({ trip }) => sos.setAboard(trip?.aboard ?? null));

export const startSos = sos.start;
