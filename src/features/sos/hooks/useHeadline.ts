import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Headline } from '@/shared/components/StatusPage';
import { closingWords, sentences } from '@/shared/i18n/progress-words';
import { useExplain } from '@/shared/i18n/useExplain';
import { useWording } from '@/shared/i18n/useWording';
import { ServerError } from '@/shared/supabase/server-error';
import { type AlertPhase, type OwnAlert, phaseOf } from '@/store/own-alert';

import { useWaitingWords } from './useWaitingWords';

type Phase = Exclude<AlertPhase, 'countdown'>;

export const PHASE_LOOKS: Record<Phase, Pick<Headline, 'tone' | 'icon'>> = {
  queued: { tone: 'warning', icon: Clock },
  failed: { tone: 'warning', icon: TriangleAlert },
  sent: { tone: 'navy', icon: Send },
  acknowledged: { tone: 'success', icon: LifeBuoy },
  closed: { tone: 'neutral', icon: CircleAlert },
  cancelling: { tone: 'warning', icon: Clock },
  cancelled: { tone: 'neutral', icon: CircleCheck },
};

/** Says how an alert raised on this phone stands: an SOS, a report or a test. */
export function useHeadline(): (alert: OwnAlert) => Headline {
  const wording = useWording();
  const { t, format } = wording;
  const waiting = useWaitingWords();
  const explain = useExplain();

  function title({ kind }: OwnAlert, phase: Phase): string {
    if (kind === 'test')
      return t(`testSos.verdict.${phase === 'queued' || phase === 'failed' ? phase : 'sent'}`);
    if (phase === 'cancelling' || phase === 'cancelled') return t(`sos.title.${phase}`);
    return kind === 'report' || phase === 'failed' ? t(`report.title.${phase}`) : t(`sos.title.${phase}`);
  }

  function message({ kind, progress, refusal }: OwnAlert, phase: Phase): string {
    if (refusal) return explain(new ServerError('refused', refusal.code, refusal.limit));
    if (kind === 'test') return progress ? t('progress.testTag') : waiting.saved;
    if (phase === 'cancelling') return sentences(waiting.sos, t('sos.cancelling'));
    if (phase === 'cancelled') return t('sos.cancelled');
    if (!progress) return sentences(kind === 'sos' ? waiting.sos : waiting.saved, t('sos.waiting.radio'));
    if (phase === 'closed') return closingWords(wording, progress.ending);
    if (!progress.acknowledgement) return t(progress.unanswered ? 'progress.unanswered' : 'sos.sent');
    const { at, message: words } = progress.acknowledgement;
    const time = format.when(at);
    return words
      ? t('progress.acknowledgedWith', { time, message: words })
      : t('progress.acknowledged', { time });
  }

  return (alert) => {
    const stage = phaseOf(alert);
    const phase = stage === 'countdown' ? 'queued' : stage;
    const headline = { ...PHASE_LOOKS[phase], title: title(alert, phase), message: message(alert, phase) };
    if (alert.kind === 'test') return { ...headline, tone: 'info' };
    if (waiting.noSignal && (phase === 'queued' || phase === 'cancelling'))
      return { ...headline, icon: WifiOff };
    const unanswered = phase === 'sent' && alert.progress?.unanswered;
    return unanswered ? { ...headline, tone: 'danger', icon: PhoneCall } : headline;
  };
}
