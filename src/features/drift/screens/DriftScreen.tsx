import { driftHeading } from '@domain/drift-words';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { ScreenProps } from '@/shared/navigation/routes';
import { isRefusal } from '@/shared/supabase/server-error';

import { DriftViewer } from '../components/DriftViewer';
import { ShareBar } from '../components/ShareBar';
import { useOpenDrift } from '../hooks/useOpenDrift';

export function DriftScreen({ route }: ScreenProps<'Drift'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { drift, error, retry } = useOpenDrift(route.params.id);
  if (drift) {
    return (
      <Page key={drift.id} fill title={driftHeading(drift, language)} footer={<ShareBar drift={drift} />}>
        <DriftViewer drift={drift} />
      </Page>
    );
  }
  return (
    <Page title={t('common.tabs.drift')}>
      {!error && <LoadingCards />}
      {isRefusal(error) ? (
        <BlankState icon={SearchX} title={t('drift.detail.goneTitle')} message={t('drift.detail.gone')} />
      ) : (
        <Problem error={error} title={t('drift.detail.notHere')} onRetry={retry} />
      )}
    </Page>
  );
}
