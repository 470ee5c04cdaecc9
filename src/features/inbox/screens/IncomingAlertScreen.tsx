import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { useWording } from '@/shared/i18n/useWording';
import type { ScreenProps } from '@/shared/navigation/routes';
import { isRefusal } from '@/shared/supabase/server-error';

import { IncomingAlert } from '../components/IncomingAlert';
import { PushedFacts } from '../components/PushedFacts';
import { staleWords } from '../headline';
import { useReceivedAlert } from '../hooks/useReceivedAlert';

export function IncomingAlertScreen({ route }: ScreenProps<'IncomingAlert'>): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { id, unasked } = route.params;
  const received = useReceivedAlert(id);
  const { data: alert, error, refetch } = received;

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
        <PushedFacts alertId={id} />
        {error ? <Problem error={error} onRetry={refetch} /> : <LoadingCards />}
      </Page>
    );
  }
  return (
    <IncomingAlert key={id} alert={alert} unasked={Boolean(unasked)} stale={staleWords(wording, received)} />
  );
}
