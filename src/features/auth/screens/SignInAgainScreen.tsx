import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useSessionStore } from '@/store/useSessionStore';

import { CodeForm } from '../components/CodeForm';
import { useEntry } from '../hooks/useEntry';

/** Renews a lapsed sign-in for the same account, so that what it has queued can go. */
export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>): ReactElement {
  const { t } = useTranslation();
  const email = useSessionStore(({ account }) => account?.email ?? '');
  const request = useEntry(({ sendCode }) => sendCode(email, 'sign_in'));
  return (
    <Page title={t('auth.again.action')}>
      {request.isSuccess ? (
        <CodeForm email={email} purpose="sign_in" onSignedIn={() => navigation.goBack()} />
      ) : (
        <>
          <Text variant="title">{t('auth.again.title')}</Text>
          <Text>{t('auth.again.how', { email })}</Text>
          <Problem error={request.error} />
          <Button large label={t('auth.emailCode')} busy={request.isPending} onPress={request.mutate} />
        </>
      )}
    </Page>
  );
}
