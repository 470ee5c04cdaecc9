import { emailSchema } from '@domain/contacts';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { pickLanguage } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { EmailField } from '@/shared/components/EmailField';
import { LanguageChips } from '@/shared/components/LanguageChips';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import type { ScreenProps } from '@/shared/navigation/routes';
import { radius, space } from '@/shared/theme';

import { EntryProblem } from '../components/EntryProblem';
import { PasswordField } from '../components/PasswordField';
import { useEntry } from '../hooks/useEntry';
import { signInForm } from '../service/forms';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, trigger, getValues, clearErrors, setFocus } = useForm({
    resolver: zodResolver(signInForm),
    defaultValues: { email: '', password: '' },
  });
  const byPassword = useEntry(async ({ signIn }, form: z.infer<typeof signInForm>) => {
    if ((await signIn(form)) === 'code_sent')
      navigation.navigate('Code', { email: form.email, purpose: 'sign_up' });
  });
  const byCode = useEntry(async ({ sendCode }, purpose: 'sign_in' | 'reset') => {
    byPassword.reset();
    clearErrors();
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(getValues('email'));
    await sendCode(email, purpose);
    if (purpose === 'reset') navigation.navigate('ResetPassword', { email });
    else navigation.navigate('Code', { email, purpose });
  });
  const submit = handleSubmit((form) => {
    byCode.reset();
    byPassword.mutate(form);
  });
  const mailing = byCode.isPending && byCode.variables;

  return (
    <Page>
      <View style={styles.brand}>
        <Image aria-hidden source={require('@assets/images/icon.png')} style={styles.mark} />
        <View style={styles.grow}>
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="caption">{t('auth.tagline')}</Text>
        </View>
      </View>
      <LanguageChips hideLabel onChange={pickLanguage} />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" label={t('auth.password')} onSubmitEditing={submit} />
      <EntryProblem error={byPassword.error} onRetry={submit} />
      {byCode.isError && (
        <EntryProblem error={byCode.error} onRetry={() => byCode.mutate(byCode.variables)} />
      )}
      <Button label={t('auth.signIn')} busy={byPassword.isPending} onPress={submit} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('auth.emailCode')}
        busy={mailing === 'sign_in'}
        onPress={() => byCode.mutate('sign_in')}
      />
      <Button
        variant="link"
        label={t('auth.forgot')}
        busy={mailing === 'reset'}
        onPress={() => byCode.mutate('reset')}
      />
      <View style={styles.grow} />
      <Button variant="outline" label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Text variant="caption" centred>
        {t('common.disclaimer')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingTop: space.xxl,
    paddingBottom: space.md,
  },
  mark: { width: 72, height: 72, borderRadius: radius.card },
  grow: { flex: 1 },
});
