import { useNow } from '@/shared/hooks/useNow';
import { useWording } from '@/shared/i18n/useWording';
import { useOutboxStore } from '@/store/useOutboxStore';
import { useLocationAccess } from '@/store/usePositionStore';
import { type OwnTrip, useTripStore } from '@/store/useTripStore';

import { FIX_ITEMS } from '../service/uplink';
import { worriesAbout, type Worry } from '../worries';

/** A fix that is on its way for no longer than this is not shown as waiting. */
const IN_FLIGHT_MS = 3000;

interface TripStatus {
  underWay: string;
  /** What the server has, and what waits. */
  upload: string;
  behind: boolean;
  worries: Worry[];
}

export function useTripStatus(trip: OwnTrip): TripStatus {
  const { t, format } = useWording();
  const now = useNow();
  const access = useLocationAccess();
  const phone = useTripStore();
  const queued = useOutboxStore(({ waiting }) => waiting[FIX_ITEMS] ?? 0);

  const { receipt, lastFix } = trip;
  const count = queued === 1 && now - (lastFix?.at ?? 0) < IN_FLIGHT_MS ? 0 : queued;
  const sent = receipt?.fixSentAt
    ? t('trip.sent', { age: format.age(now - receipt.fixSentAt) })
    : t('trip.noFixSent');
  return {
    underWay: format.duration(now - trip.startedAt),
    upload: format.line(receipt ? sent : t('trip.unseen'), count > 0 && t('trip.waiting', { count })),
    behind: !receipt || count > 0,
    worries: worriesAbout(trip, { ...phone, access }, now),
  };
}
