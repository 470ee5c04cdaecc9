import { useTranslation } from 'react-i18next';

import { useNow } from '@/shared/hooks/useNow';
import { sentences } from '@/shared/i18n/progress-words';
import { useOutboxStore } from '@/store/useOutboxStore';
import { useSessionStore } from '@/store/useSessionStore';

interface WaitingWords {
  /** Why a report or a test is still on the phone. */
  saved: string;
  /** Why the SOS is, and when it is tried next. */
  sos: string;
  noSignal: boolean;
}

export function useWaitingWords(): WaitingWords {
  const { t } = useTranslation();
  const now = useNow();
  const { trying, nextTryAt, problem } = useOutboxStore((state) => state.sos);
  const lapsed = useSessionStore((state) => state.status === 'lapsed');
  if (lapsed) return { saved: t('sos.waiting.signIn'), sos: t('sos.waiting.signIn'), noSignal: false };

  const saved = t('sos.waiting.saved');
  const noSignal = problem?.code === 'no_answer';
  if (!problem) return { saved, noSignal, sos: t('sos.waiting.sending') };
  // No retry can succeed after this refusal, so the text must not promise one.
  if (problem.code === 'account_gone') return { saved, noSignal, sos: t('errors.account_gone') };
  const seconds = trying || nextTryAt === null ? 0 : Math.floor((nextTryAt - now) / 1000);
  return {
    saved,
    noSignal,
    sos: sentences(
      t(noSignal ? 'sos.waiting.noSignal' : 'sos.waiting.serverTrouble'),
      saved,
      seconds > 0 ? t('sos.waiting.nextTry', { seconds }) : t('sos.waiting.trying'),
    ),
  };
}
