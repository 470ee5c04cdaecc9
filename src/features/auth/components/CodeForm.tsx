import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';

import { useEntry } from '../hooks/useEntry';
import { codeForm } from '../service/forms';
import { CodeField } from './CodeField';
import { EntryProblem } from './EntryProblem';
import { ResendCode } from './ResendCode';

interface Props {
  email: string;
  purpose: 'sign_up' | 'sign_in';
  onSignedIn?: () => void;
}

export function CodeForm({ email, purpose, onSignedIn }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  const verify = useEntry(({ verifyCode }, code: string) => verifyCode(email, code));
  const submit = handleSubmit(({ code }) => verify.mutate(code, { onSuccess: onSignedIn }));
  return (
    <>
      <CodeField
        control={control}
        name="code"
        intro={t('auth.code.sentTo', { email })}
        onSubmitEditing={submit}
      />
      <EntryProblem error={verify.error} onRetry={submit} />
      <Button label={t('auth.code.confirm')} busy={verify.isPending} onPress={submit} />
      <ResendCode email={email} purpose={purpose} />
    </>
  );
}
