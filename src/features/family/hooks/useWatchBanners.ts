import { TRIP_NOTICE_KINDS, type TripNoticeKind, type WatchedTrip } from '@domain/watch';
import { TRIP_TITLES } from '@domain/watch-titles';
import { useNavigation } from '@react-navigation/native';

import { staleWords, useInbox } from '@/features/inbox';
import type { AlertBanner } from '@/shared/components/AlertBanners';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useWording } from '@/shared/i18n/useWording';

import { tripBadges } from '../badges';
import { useSosOf } from './useSosOf';
import { useWatchList } from './useWatchList';

const GOOD_NEWS = TRIP_NOTICE_KINDS.filter((kind) => kind !== 'trip_silent' && kind !== 'trip_overdue');

/** Each silent or overdue trip while it lasts, and its good news until that is seen. An SOS has its own banner. */
export function useWatchBanners(): AlertBanner[] {
  const navigation = useNavigation();
  const wording = useWording();
  const titles = TRIP_TITLES[useLanguage()];
  const sosOf = useSosOf();
  const notices = useInbox().data?.notices;
  const list = useWatchList();

  function newsOf({ id, silent, overdue }: WatchedTrip): TripNoticeKind | undefined {
    if (silent) return 'trip_silent';
    if (overdue) return 'trip_overdue';
    const latest = notices?.find(({ subject_id }) => subject_id === id);
    return GOOD_NEWS.find((kind) => kind === latest?.kind);
  }

  return (list.data?.mariners ?? []).flatMap(({ mariner, trip }) => {
    const news = trip && newsOf(trip);
    if (!news || sosOf(mariner)) return [];
    const badges = tripBadges(wording, trip);
    return {
      id: trip.id,
      tone: badges[0].tone,
      icon: badges[0].icon,
      title: titles[news](mariner.name),
      message: staleWords(wording, list) ?? wording.format.line(...badges.map(({ label }) => label)),
      onPress: () => navigation.navigate('Track', { id: trip.id }),
    };
  });
}
