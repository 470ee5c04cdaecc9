import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import type { ScreenProps } from '@/shared/navigation/routes';
import { isRefusal } from '@/shared/supabase/server-error';

import { IncomingAlert } from '../components/IncomingAlert';
import { useReceivedAlert } from '../hooks/useReceivedAlert';

export function IncomingAlertScreen({ route }: ScreenProps<'IncomingAlert'>): ReactElement {
  const { t } = useTranslation();
  const { id, unasked } = route.params;
  const { data: alert, error, dataUpdatedAt, refetch } = useReceivedAlert(id);

  if (isRefusal(error)) {
    return (
      <Page title={t('inbox.name')}>
        <BlankState icon={BellOff} title={t('inbox.missing.title')} message={t('inbox.missing.message')} />
      </Page>
    );
  }
  if (!alert) {
    return (
      <Page title={t('inbox.name')}>
        {error ? <Problem error={error} onRetry={() => void refetch()} /> : <LoadingCards />}
      </Page>
    );
  }
  return (
    <IncomingAlert
      key={id}
      alert={alert}
      unasked={Boolean(unasked)}
      staleSince={error ? dataUpdatedAt : null}
    />
  );
}
