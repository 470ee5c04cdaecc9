import type { ComponentProps, ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parsePosition } from '@domain/coordinates';
import { formatPosition } from '@domain/notation';

import { TextField } from './TextField';

type Props<Values extends FieldValues, Parsed> = Omit<
  ComponentProps<typeof TextField<Values, Parsed>>,
  'label' | 'hint' | 'invalid'
> & { label?: string };

/** A field whose rule is `positionTextSchema`. It says back what it has read, so that a slip is seen. */
export function PositionField<Values extends FieldValues, Parsed>({
  label,
  ...field
}: Props<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const typed: string = useWatch({ control: field.control, name: field.name }) ?? '';
  const reading = parsePosition(typed);
  const position = reading.ok && formatPosition(reading.position);
  const hint = position ? t('coordinates.readAs', { position }) : t('coordinates.example');
  return (
    <TextField
      label={label ?? t('coordinates.label')}
      hint={position === typed ? undefined : hint}
      invalid={reading.ok ? undefined : t(`coordinates.problems.${reading.problem}`)}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      {...field}
    />
  );
}
