import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';

import { useEntry } from '../hooks/useEntry';
import type { CodePurpose } from '../service/entry';

interface Props {
  email: string;
  purpose: CodePurpose;
}

export function ResendCode({ email, purpose }: Props): ReactElement {
  const { t } = useTranslation();
  const resend = useEntry(({ sendCode }) => sendCode(email, purpose));
  return (
    <>
      <Button variant="link" label={t('auth.code.resend')} busy={resend.isPending} onPress={resend.mutate} />
      {resend.isSuccess && <Notice tone="navy" message={t('auth.code.resent')} />}
      <Problem error={resend.error} />
    </>
  );
}
