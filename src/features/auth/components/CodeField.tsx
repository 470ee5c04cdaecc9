import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Where the code went. */
  intro: string;
  onSubmitEditing?: () => void;
}

export function CodeField<Values extends FieldValues>({ intro, ...field }: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="title">{t('auth.code.title')}</Text>
      <Text>{intro}</Text>
      <TextField
        {...field}
        label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
    </>
  );
}
