import { SHARE_LIMITS, shareFormSchema } from '@domain/drift-share';
import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DriftBadges, useDriftTitle } from '@/features/drift';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { TextField } from '@/shared/components/TextField';
import { useFormat } from '@/shared/i18n/useFormat';

import { deskActions } from '../hooks/useDesk';
import { useDraft } from '../hooks/useDraft';
import { useIncident } from '../hooks/useIncident';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { useRescueDrift } from '../hooks/useRescueDrifts';
import { useSendShare } from '../hooks/useShares';
import { EndingNotice } from './EndingNotice';
import { Panel } from './Panel';
import { RecipientPicker } from './RecipientPicker';

interface Props {
  id: string;
  incidentId: string | null;
}

export function SharePanel({ id, incidentId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useIncidentWords();
  const titleOf = useDriftTitle();
  const { incident } = useIncident(incidentId);
  const drift = useRescueDrift(id).data;

  const draftKey = `share ${incidentId ?? id}`;
  const form = useForm({
    resolver: zodResolver(shareFormSchema),
    defaultValues: { recipient_ids: [], message: '' },
  });
  useDraft(draftKey, form);
  const {
    field: { value: chosen, onChange: choose },
    fieldState: { error: refused },
  } = useController({ control: form.control, name: 'recipient_ids' });
  const share = useSendShare(id, () => deskActions.keepDraft(draftKey, undefined));
  const showDrift = (): void => deskActions.showDrift(id);

  return (
    <Panel
      title={t('rescueDrift.share')}
      subtitle={format.line(
        incident && words.title(incident),
        drift && titleOf(drift),
        drift && `${t('drift.start')}: ${format.when(drift.start_at)}`,
      )}
      onBack={showDrift}
      footer={
        <>
          {refused && <Notice message={t('rescueDrift.chooseSomeone')} />}
          {incident && <EndingNotice incident={incident} />}
          <Problem error={share.error} />
          <Button
            icon={Send}
            label={
              chosen.length === 0 ? t('rescueDrift.send') : t('rescueDrift.sendTo', { count: chosen.length })
            }
            busy={share.isPending}
            onPress={form.handleSubmit((values) => share.mutate(values, { onSuccess: showDrift }))}
          />
        </>
      }
    >
      {drift && <DriftBadges drift={drift} />}
      <TextField
        control={form.control}
        name="message"
        multiline
        label={t('rescueDrift.message')}
        hint={t('rescueDrift.messageHint')}
        invalid={t('handling.tooLong', { limit: SHARE_LIMITS.messageCharacters })}
      />
      <RecipientPicker incidentId={incidentId} chosen={chosen} onChange={choose} />
    </Panel>
  );
}
