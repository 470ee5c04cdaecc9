import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

interface Props<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label?: string;
  onSubmitEditing?: () => void;
}

export function EmailField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
