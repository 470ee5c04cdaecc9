import { acknowledgeFormSchema, type Incident } from '@domain/console';
import { LIMITS } from '@domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { TextField } from '@/shared/components/TextField';
import { useAccountId } from '@/shared/hooks/useAccountId';

import { deskActions } from '../hooks/useDesk';
import { useDraft } from '../hooks/useDraft';
import { useIncidentAction } from '../hooks/useIncident';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { acknowledgeIncident } from '../service/incidents';

/** The Acknowledge button while an incident waits, and afterwards who owns it. */
export function Acknowledgement({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const words = useIncidentWords();
  const me = useAccountId();
  const { id, kind, state, acknowledgement, ack_by } = incident;

  const draftKey = `acknowledge ${id}`;
  const form = useForm({ resolver: zodResolver(acknowledgeFormSchema), defaultValues: { message: '' } });
  useDraft(draftKey, form);
  const typed = useWatch({ control: form.control, name: 'message' }).trim();
  const acknowledge = useIncidentAction(id, acknowledgeIncident, (reply, { message }) => {
    if (reply.acknowledgement?.message !== message) return;
    form.reset();
    deskActions.keepDraft(draftKey, undefined);
  });
  const submit = form.handleSubmit((values) => acknowledge.mutate(values));

  if (state === 'sent') {
    return (
      <>
        <TextField
          control={form.control}
          name="message"
          label={t(kind === 'sos' ? 'handling.acknowledge.toMariner' : 'handling.acknowledge.toReporter')}
          invalid={t('handling.tooLong', { limit: LIMITS.noteCharacters })}
          autoComplete="off"
          onSubmitEditing={() => void submit()}
        />
        <Problem error={acknowledge.error} />
        <Button
          large
          variant="danger"
          icon={Check}
          label={t('handling.acknowledge.action')}
          busy={acknowledge.isPending}
          onPress={submit}
        />
      </>
    );
  }

  const name = words.operator(acknowledgement?.operator_name ?? null);
  const lost = state === 'acknowledged' && ack_by !== me && acknowledge.data?.ack_by === ack_by;
  let owner = t('incidentLog.acknowledged', { name });
  if (lost) owner = t('handling.acknowledge.lost', { name });
  else if (ack_by === me) owner = t('handling.acknowledge.yours');
  return (
    <>
      {state === 'acknowledged' && acknowledgement && (
        <Notice
          tone={lost ? 'warning' : 'success'}
          icon={Check}
          title={owner}
          message={words.withQuote(words.bothTimes(acknowledgement.at), acknowledgement.message)}
        />
      )}
      {typed !== '' && typed !== acknowledgement?.message && (
        <Notice message={words.withQuote(t('handling.acknowledge.unsent'), typed)} />
      )}
    </>
  );
}
