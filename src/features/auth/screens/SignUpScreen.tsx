import { TRIAL_DAYS } from '@domain/entitlement';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '@/shared/components/Button';
import { EmailField } from '@/shared/components/EmailField';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { ScreenProps } from '@/shared/navigation/routes';

import { EntryProblem } from '../components/EntryProblem';
import { PasswordField } from '../components/PasswordField';
import { useEntry } from '../hooks/useEntry';
import { signUpForm } from '../service/forms';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpForm),
    defaultValues: { name: '', email: '', password: '' },
  });
  const create = useEntry(({ signUp }, form: z.infer<typeof signUpForm>) => signUp(form, language));
  const submit = handleSubmit((form) =>
    create.mutate(form, {
      onSuccess: () => navigation.navigate('Code', { email: form.email, purpose: 'sign_up' }),
    }),
  );
  return (
    <Page title={t('auth.signUp')}>
      <Text>{t('auth.signUpIntro', { days: TRIAL_DAYS })}</Text>
      <TextField
        control={control}
        name="name"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        fresh
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
      <EntryProblem error={create.error} onRetry={submit} />
      <Button label={t('auth.signUp')} busy={create.isPending} onPress={submit} />
    </Page>
  );
}
