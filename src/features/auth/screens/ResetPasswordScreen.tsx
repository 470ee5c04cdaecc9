import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '@/shared/components/Button';
import { Page } from '@/shared/components/Page';
import type { ScreenProps } from '@/shared/navigation/routes';

import { CodeField } from '../components/CodeField';
import { EntryProblem } from '../components/EntryProblem';
import { PasswordField } from '../components/PasswordField';
import { ResendCode } from '../components/ResendCode';
import { useEntry } from '../hooks/useEntry';
import { resetForm } from '../service/forms';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetForm),
    defaultValues: { code: '', password: '' },
  });
  const reset = useEntry(({ resetPassword }, { code, password }: z.infer<typeof resetForm>) =>
    resetPassword(email, code, password),
  );
  const submit = handleSubmit((form) => reset.mutate(form));
  return (
    <Page title={t('auth.reset.title')}>
      <CodeField control={control} name="code" intro={t('auth.reset.sentTo', { email })} />
      <PasswordField
        fresh
        control={control}
        name="password"
        label={t('auth.reset.password')}
        onSubmitEditing={submit}
      />
      <EntryProblem error={reset.error} onRetry={submit} />
      <Button label={t('auth.reset.confirm')} busy={reset.isPending} onPress={submit} />
      <ResendCode email={email} purpose="reset" />
    </Page>
  );
}
