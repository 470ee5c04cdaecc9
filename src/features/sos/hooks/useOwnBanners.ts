import { useNavigation } from '@react-navigation/native';

import type { AlertBanner } from '@/shared/components/AlertBanners';
import { showOwnAlert } from '@/shared/navigation/show-own-alert';
import type { OwnAlert } from '@/store/own-alert';
import { type SosState, useSosStore } from '@/store/useSosStore';

import { useHeadline } from './useHeadline';

export function ownAlerts({ emergency, reports, test }: SosState): OwnAlert[] {
  return [emergency, ...reports, test].filter((alert) => alert !== null);
}

export function useOwnBanners(): AlertBanner[] {
  const navigation = useNavigation();
  const headline = useHeadline();
  return ownAlerts(useSosStore()).map((alert) => ({
    ...headline(alert),
    id: alert.id,
    onPress: () => navigation.dispatch(showOwnAlert(alert.kind === 'report' ? alert : { kind: alert.kind })),
  }));
}
