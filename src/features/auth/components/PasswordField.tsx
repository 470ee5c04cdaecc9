import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';
import { TextField } from '@/shared/components/TextField';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** The user is choosing it. */
  fresh?: boolean;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>({ fresh, ...field }: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...field}
      hint={fresh ? t('auth.passwordHint') : undefined}
      secureTextEntry={!shown}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'auth.hideTyping' : 'auth.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
