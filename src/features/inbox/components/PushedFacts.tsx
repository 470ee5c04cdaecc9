import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton, CentreCard } from '@/features/centres';
import { Notice } from '@/shared/components/Notice';

import { useTappedPush } from '../hooks/usePushRouting';
import { useWhomToCall } from '../hooks/useWhomToCall';
import { LastPosition } from './LastPosition';

/** What the tapped push itself said, for as long as the server has said nothing. */
export function PushedFacts({ alertId }: { alertId: string }): ReactElement | null {
  const { t } = useTranslation();
  const push = useTappedPush(alertId);
  const advice = useWhomToCall(push?.alert?.fix, push?.audience);
  if (!push?.alert || push.kind === 'alert_cancelled' || push.kind === 'alert_closed') return null;
  const test = push.alert.kind === 'test';
  return (
    <>
      <Notice
        tone={test ? 'info' : 'danger'}
        title={t(`inbox.pushed.${push.alert.kind}`)}
        message={t(test ? 'inbox.test' : 'inbox.pushed.message')}
      />
      <LastPosition alert={push.alert} />
      <CallButton advice={advice} test={test} />
      <CentreCard remote advice={advice} test={test} />
    </>
  );
}
