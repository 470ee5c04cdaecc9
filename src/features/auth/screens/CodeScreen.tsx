import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/shared/components/Page';
import type { ScreenProps } from '@/shared/navigation/routes';

import { CodeForm } from '../components/CodeForm';

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t(params.purpose === 'sign_up' ? 'auth.signUp' : 'auth.signIn')}>
      <CodeForm {...params} />
    </Page>
  );
}
