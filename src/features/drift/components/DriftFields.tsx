import { DRIFT_OBJECTS, MAX_DRIFT_HOURS, MIN_DRIFT_HOURS } from '@domain/drift';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/shared/components/Chips';
import { DateTimeField } from '@/shared/components/DateTimeField';
import { PositionField } from '@/shared/components/PositionField';
import { TextField } from '@/shared/components/TextField';

import type { DriftForm } from '../hooks/useDriftForm';

const USUAL_HOURS = ['6', '12', '24', '48', '72'].map((value) => ({ value, label: `${value} h` }));

interface Props {
  control: DriftForm['control'];
}

export function DriftFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { value: object, onChange: setObject } = useController({ control, name: 'object_type' }).field;
  const { value: hours, onChange: setHours } = useController({ control, name: 'hours' }).field;
  return (
    <>
      <PositionField control={control} name="start" label={t('drift.form.start')} />
      <DateTimeField control={control} name="start_at" label={t('drift.form.startAt')} />
      <Chips
        label={t('drift.form.object')}
        options={DRIFT_OBJECTS.map((value) => ({ value, label: t(`drift.objects.${value}`) }))}
        value={object}
        onChange={setObject}
      />
      <TextField
        control={control}
        name="hours"
        label={t('drift.form.hours')}
        inputMode="numeric"
        selectTextOnFocus
        invalid={t('drift.form.badHours', { min: MIN_DRIFT_HOURS, max: MAX_DRIFT_HOURS })}
      />
      <Chips
        hideLabel
        label={t('drift.form.usualHours')}
        options={USUAL_HOURS}
        value={hours}
        onChange={setHours}
      />
    </>
  );
}
