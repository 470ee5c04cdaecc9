import { CLOSE_REASONS } from '@domain/alert';
import { closeFormSchema, type Incident } from '@domain/console';
import { LIMITS } from '@domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Chips } from '@/shared/components/Chips';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { TextField } from '@/shared/components/TextField';

import { deskActions } from '../hooks/useDesk';
import { useDraft } from '../hooks/useDraft';
import { useIncidentAction } from '../hooks/useIncident';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { closeIncident } from '../service/incidents';

interface Props {
  incident: Incident;
  onDone: () => void;
}

export function CloseDialog({ incident, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useIncidentWords();
  const draftKey = `close ${incident.id}`;
  // No reason is chosen beforehand: a family must not read "rescued" because it came first in a list.
  const form = useForm({ resolver: zodResolver(closeFormSchema), defaultValues: { note: '' } });
  useDraft(draftKey, form);
  const { control } = form;
  const { errors } = useFormState({ control });
  const { value: reason, onChange: chooseReason } = useController({ control, name: 'reason' }).field;
  const close = useIncidentAction(incident.id, closeIncident, () => {
    deskActions.keepDraft(draftKey, undefined);
    onDone();
  });

  return (
    <Dialog
      title={t('handling.close.title', { name: words.title(incident) })}
      message={t('handling.close.message')}
      onCancel={onDone}
    >
      <Chips
        label={t('handling.close.reason')}
        options={CLOSE_REASONS.map((value) => ({ value, label: t(`handling.reasons.${value}`) }))}
        value={reason}
        onChange={chooseReason}
      />
      {errors.reason && <Notice message={t('handling.close.reasonNeeded')} />}
      <TextField
        control={control}
        name="note"
        multiline
        label={t('handling.close.note')}
        hint={t('handling.close.noteHint')}
        invalid={
          errors.note?.message === 'required'
            ? t('handling.close.noteNeeded')
            : t('handling.tooLong', { limit: LIMITS.noteCharacters })
        }
      />
      <Problem error={close.error} />
      <Button
        label={t('handling.close.action')}
        busy={close.isPending}
        onPress={form.handleSubmit((values) => close.mutate(values))}
      />
    </Dialog>
  );
}
