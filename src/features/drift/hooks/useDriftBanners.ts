import { MAX_DRIFT_HOURS } from '@domain/drift';
import { HOUR_MS } from '@domain/drift-course';
import { DEMO_MARK } from '@domain/drift-words';
import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import type { AlertBanner } from '@/shared/components/AlertBanners';
import { useNow } from '@/shared/hooks/useNow';
import { useWording } from '@/shared/i18n/useWording';

import { useDriftList } from './useDriftList';
import { useDriftTitle } from './useDriftWords';

/** The rescue team's latest drift, until it is opened or is too old to search by. */
export function useDriftBanners(): AlertBanner[] {
  const navigation = useNavigation();
  const { t, format } = useWording();
  const title = useDriftTitle();
  const now = useNow(60_000);
  const drift = useDriftList().data?.find(({ notes }) => notes.length > 0);
  if (!drift) return [];
  const [{ opened, shared_at, message }] = drift.notes;
  if (opened || now - Date.parse(shared_at) > MAX_DRIFT_HOURS * HOUR_MS) return [];
  return [
    {
      id: drift.id,
      tone: 'navy',
      icon: LifeBuoy,
      title: t('drift.arrived'),
      message: format.line(drift.demo && DEMO_MARK, title(drift), message),
      onPress: () => navigation.navigate('Drift', { id: drift.id }),
    },
  ];
}
