import type { DriftRun } from '@domain/drift';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DriftFields, useClearErrorOnEdit, useRunDrift } from '@/features/drift';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';

import { deskActions } from '../hooks/useDesk';
import { useIncident } from '../hooks/useIncident';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { useRescueDriftForm } from '../hooks/useRescueDriftForm';
import { rememberDrift, useRescueDrift } from '../hooks/useRescueDrifts';
import { EarlierDrifts } from './IncidentDrifts';
import { Panel } from './Panel';

interface Props {
  incidentId: string | null;
  /** The drift whose inputs the form starts from. */
  revisedId: string | null;
}

export function DriftFormPanel({ incidentId, revisedId }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useIncidentWords();
  const { incident } = useIncident(incidentId);
  const form = useRescueDriftForm(incident, useRescueDrift(revisedId).data);
  const run = useRunDrift(incidentId);
  useClearErrorOnEdit(form, run);

  function preview(drift: DriftRun): void {
    rememberDrift(drift);
    deskActions.showDrift(drift.id);
  }

  return (
    <Panel
      title={t('drift.form.title')}
      subtitle={incident ? words.title(incident) : t('rescueDrift.noIncident')}
      onBack={revisedId ? () => deskActions.showDrift(revisedId) : deskActions.leaveDrift}
      footer={
        <>
          <Problem error={run.error} />
          <Button
            icon={Route}
            label={t('drift.form.submit')}
            busy={run.isPending}
            onPress={form.handleSubmit((values) => run.mutate(values, { onSuccess: preview }))}
          />
        </>
      }
    >
      <Notice tone="navy" message={t('rescueDrift.clickHint')} />
      <DriftFields control={form.control} />
      {incidentId === null && <EarlierDrifts incidentId={null} />}
    </Panel>
  );
}
