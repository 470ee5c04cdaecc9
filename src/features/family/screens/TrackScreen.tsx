import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import type { ScreenProps } from '@/shared/navigation/routes';

import { TrackViewer } from '../components/TrackViewer';
import { useTrack } from '../hooks/useTrack';

export function TrackScreen({ route }: ScreenProps<'Track'>): ReactElement {
  const { t } = useTranslation();
  const poll = useTrack(route.params.id);
  const { data: track, error, refetch } = poll;

  if (track) {
    return (
      <Page key={track.trip.id} fill title={track.mariner.name}>
        <TrackViewer track={track} poll={poll} />
      </Page>
    );
  }
  if (track === null) {
    return (
      <Page title={t('family.trip')}>
        <BlankState icon={SearchX} title={t('family.missing.title')} message={t('family.missing.message')} />
      </Page>
    );
  }
  return (
    <Page title={t('family.trip')}>
      {error ? <Problem error={error} onRetry={refetch} /> : <LoadingCards />}
    </Page>
  );
}
