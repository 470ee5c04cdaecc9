import type { ReactElement } from 'react';

import { staleWords } from '@/features/inbox';
import { Notice } from '@/shared/components/Notice';
import { useNow } from '@/shared/hooks/useNow';
import type { SavedQuery } from '@/shared/hooks/useSavedQuery';
import { useWording } from '@/shared/i18n/useWording';
import { POLL_MS } from '@/shared/query';

/** Says how old an answer is once a poll has failed, and while an old one waits for a poll that has not. */
export function OutOfDate({ poll }: { poll: SavedQuery<unknown> }): ReactElement | null {
  const wording = useWording();
  const now = useNow();
  const failed = staleWords(wording, poll);
  if (failed) return <Notice message={failed} />;
  if (!poll.answeredAt || now - poll.answeredAt < 3 * POLL_MS) return null;
  return (
    <Notice
      tone="neutral"
      message={wording.t('family.updating', { time: wording.format.when(poll.answeredAt) })}
    />
  );
}
