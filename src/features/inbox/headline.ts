import type { ReceivedAlert } from '@domain/inbox';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Siren from 'lucide-react-native/icons/siren';

import type { Headline } from '@/shared/components/StatusPage';
import type { SavedQuery } from '@/shared/hooks/useSavedQuery';
import { closingWords, type Wording } from '@/shared/i18n/progress-words';

/** Someone else's alert stays red until it ends: an acknowledgement does not make them safe. */
export function receivedHeadline(wording: Wording, alert: ReceivedAlert): Headline {
  const { t, format } = wording;
  const { kind, state, audience, target_type: target, acknowledgement, ending } = alert;
  const name = alert.mariner?.name ?? t('inbox.someone');
  const ofContact = audience === 'contact';
  const title = ofContact
    ? t('inbox.title.contact', { name })
    : t(`inbox.title.${target === 'self' ? 'nearby' : target}`);

  if (kind === 'test') {
    return {
      tone: 'info',
      icon: FlaskConical,
      title: t('inbox.title.test', { name }),
      message: t('inbox.test'),
    };
  }
  if (state === 'closed') {
    return {
      tone: 'neutral',
      icon: CircleAlert,
      title: t('inbox.title.closed', { title }),
      message: closingWords(wording, ending),
    };
  }
  if (state === 'cancelled') {
    return {
      tone: 'neutral',
      icon: CircleCheck,
      title: ofContact ? t('inbox.title.safe', { name }) : t('inbox.title.cancelled'),
      message: t('inbox.cancelled', { time: format.when(ending?.at ?? alert.told_at) }),
    };
  }
  if (acknowledgement) {
    return {
      tone: 'danger',
      icon: LifeBuoy,
      title,
      message: t('inbox.acknowledged', { time: format.when(acknowledgement.at) }),
    };
  }
  return {
    tone: 'danger',
    icon: Siren,
    title,
    message: t(alert.unanswered ? 'progress.unanswered' : 'inbox.waiting'),
  };
}

/** Says that what shows may be out of date, once reading it again has failed. */
export function staleWords(
  { t, format }: Wording,
  { error, answeredAt }: SavedQuery<unknown>,
): string | null {
  return error && answeredAt ? t('progress.stale', { time: format.when(answeredAt) }) : null;
}
