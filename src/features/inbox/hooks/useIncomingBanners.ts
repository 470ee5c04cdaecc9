import { isOpen } from '@domain/alert';
import { useNavigation } from '@react-navigation/native';

import type { AlertBanner } from '@/shared/components/AlertBanners';
import { useWording } from '@/shared/i18n/useWording';

import { receivedHeadline, staleWords } from '../headline';
import { useIsUnseen } from '../tellings';
import { useInbox } from './useInbox';

/** Every real alert that is open, and each test or ending until it has been seen. */
export function useIncomingBanners(): AlertBanner[] {
  const navigation = useNavigation();
  const wording = useWording();
  const isUnseen = useIsUnseen();
  const inbox = useInbox();
  const stale = staleWords(wording, inbox);
  return (inbox.data?.alerts ?? [])
    .filter((alert) => isUnseen(alert) || (alert.kind !== 'test' && isOpen(alert.state)))
    .map((alert) => ({
      ...receivedHeadline(wording, alert),
      ...(stale && { message: stale }),
      id: alert.id,
      onPress: () => navigation.navigate('IncomingAlert', { id: alert.id }),
    }));
}
