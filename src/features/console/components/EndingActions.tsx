import { isOpen } from '@domain/alert';
import type { Incident } from '@domain/console';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Problem } from '@/shared/components/Problem';

import { deskActions } from '../hooks/useDesk';
import { useIncidentAction } from '../hooks/useIncident';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { dismissIncident, reopenIncident } from '../service/incidents';
import { CloseDialog } from './CloseDialog';

/** Close an open incident, put away a cancelled one, or reopen either. */
export function EndingActions({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const words = useIncidentWords();
  const { id, state, dismissed_at } = incident;
  const [asking, setAsking] = useState<'close' | 'reopen' | null>(null);
  const dismiss = useIncidentAction(id, dismissIncident);
  const reopen = useIncidentAction(id, reopenIncident, () => {
    setAsking(null);
    deskActions.showWholeQueue();
  });

  return (
    <>
      {state === 'cancelled' && !dismissed_at && (
        <>
          <Problem error={dismiss.error} />
          <Button
            label={t('handling.safe.dismiss')}
            busy={dismiss.isPending}
            onPress={() => dismiss.mutate()}
          />
        </>
      )}
      {isOpen(state) ? (
        <Button variant="outline" label={t('handling.close.ask')} onPress={() => setAsking('close')} />
      ) : (
        <Button variant="outline" label={t('handling.reopen.ask')} onPress={() => setAsking('reopen')} />
      )}
      {asking === 'close' && <CloseDialog incident={incident} onDone={() => setAsking(null)} />}
      {asking === 'reopen' && (
        <Dialog
          title={t('handling.reopen.title', { name: words.title(incident) })}
          message={t('handling.reopen.message')}
          onCancel={() => setAsking(null)}
        >
          <Problem error={reopen.error} />
          <Button
            variant="danger"
            label={t('handling.reopen.action')}
            busy={reopen.isPending}
            onPress={() => reopen.mutate()}
          />
        </Dialog>
      )}
    </>
  );
}
