import { instantSchema } from '@domain/wire';
import { lightFormat } from 'date-fns/lightFormat';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/shared/hooks/useNow';
import { useFormat } from '@/shared/i18n/useFormat';
import { readTypedTime } from '@/shared/typed-time';

import type { DateTimeFieldProps } from './date-time-field';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function DateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  invalid,
  optional,
}: DateTimeFieldProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(10_000);
  const { value, onChange } = useController({ control, name }).field;
  const [typed, setTyped] = useState<{ text: string; value: string }>();

  function type(text: string): void {
    const read = readTypedTime(text, now);
    const next = read.ok ? read.at.toISOString() : text.trim();
    setTyped({ text, value: next });
    onChange(next);
  }

  const at = instantSchema.safeParse(value).data;
  const given = at ? lightFormat(at, 'dd/MM/yyyy HH:mm') : value;
  const reading = readTypedTime(value, now);
  return (
    <TextField
      control={control}
      name={name}
      label={label}
      // The user's own spelling stays until the form is given another time.
      value={typed && typed.value === value ? typed.text : given}
      onChangeText={type}
      placeholder={t('dateTime.example')}
      autoComplete="off"
      autoCorrect={false}
      maxLength={80}
      hint={at && format.line(`${format.date(at)} ${format.time(at)}`, format.utcMinute(at))}
      invalid={reading.ok ? invalid : t(`dateTime.problems.${reading.problem}`)}
      accessory={
        optional && value ? (
          <IconButton icon={X} label={t('dateTime.clear')} onPress={() => type('')} />
        ) : null
      }
    />
  );
}
