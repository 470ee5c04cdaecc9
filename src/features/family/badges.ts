import type { WatchedTrip } from '@domain/watch';
import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Wording } from '@/shared/i18n/progress-words';
import type { Tone } from '@/shared/theme';

interface TripBadge {
  tone: Tone;
  icon: LucideIcon;
  label: string;
}

/** How a trip stands. One that is both silent and overdue says both. */
export function tripBadges({ t, format }: Wording, trip: WatchedTrip | null): TripBadge[] {
  if (!trip) return [{ tone: 'neutral', icon: Anchor, label: t('family.state.none') }];
  if (trip.ended_at) {
    return [
      { tone: 'neutral', icon: Flag, label: t('family.state.ended', { time: format.when(trip.ended_at) }) },
    ];
  }
  const worries: TripBadge[] = [];
  if (trip.silent) {
    const label = t('family.state.silent', { time: format.when(trip.reported_at) });
    worries.push({ tone: 'warning', icon: WifiOff, label });
  }
  if (trip.overdue && trip.expected_return_at) {
    const label = t('family.state.overdue', { time: format.when(trip.expected_return_at) });
    worries.push({ tone: 'warning', icon: ClockAlert, label });
  }
  return worries.length > 0 ? worries : [{ tone: 'navy', icon: Navigation, label: t('family.state.atSea') }];
}
