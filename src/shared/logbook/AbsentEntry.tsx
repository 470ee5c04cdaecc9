import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';

interface Props {
  loading: boolean;
  error: Error | null;
}

/** The page of a trip, alert or waypoint that has not been read yet, or is no longer there. */
export function AbsentEntry({ loading, error }: Props): ReactElement {
  const { t } = useTranslation();
  const gone = (
    <BlankState icon={SearchX} title={t('logbook.gone.title')} message={t('logbook.gone.message')} />
  );
  return (
    <Page title={t('common.tabs.logbook')}>
      <Problem error={error} />
      {!error && (loading ? <LoadingCards /> : gone)}
    </Page>
  );
}
