import { isOpen } from '@domain/alert';
import type { ReceivedAlert } from '@domain/inbox';
import { useNavigation } from '@react-navigation/native';

import type { AlertBanner } from '@/shared/components/AlertBanners';
import { useWording } from '@/shared/i18n/useWording';

import { receivedHeadline, staleWords } from '../headline';
import { useIsUnseen } from '../tellings';
import { useInbox } from './useInbox';

const needsHelp = ({ kind, state }: ReceivedAlert): boolean => kind !== 'test' && isOpen(state);

/** Every real alert that is open, and then each test or ending until it has been seen. */
export function useIncomingBanners(): AlertBanner[] {
  const navigation = useNavigation();
  const wording = useWording();
  const isUnseen = useIsUnseen();
  const inbox = useInbox();
  const stale = staleWords(wording, inbox);
  const alerts = inbox.data?.alerts ?? [];
  const news = alerts.filter((alert) => !needsHelp(alert) && isUnseen(alert));
  return [...alerts.filter(needsHelp), ...news].map((alert) => ({
    ...receivedHeadline(wording, alert),
    ...(stale && { message: stale }),
    id: alert.id,
    onPress: () => navigation.navigate('IncomingAlert', { id: alert.id }),
  }));
}
