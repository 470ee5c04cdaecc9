import Archive from 'lucide-react-native/icons/archive';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Problem } from '@/shared/components/Problem';
import { space } from '@/shared/theme';

import { useDesk } from '../hooks/useDesk';
import { useHistory } from '../hooks/useHistory';
import { IncidentList } from './IncidentList';
import { IncidentSearch } from './IncidentSearch';

export function ClosedIncidents(): ReactElement {
  const { t } = useTranslation();
  const search = useDesk((desk) => desk.search);
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useHistory(search);

  let blank = <LoadingCards />;
  if (data && search) {
    blank = <BlankState icon={Search} title={t('desk.search.none')} message={t('desk.search.hint.closed')} />;
  } else if (data) {
    blank = <BlankState icon={Archive} title={t('desk.closed.none')} message={t('desk.closed.hint')} />;
  }

  return (
    <>
      <IncidentSearch />
      {error && (
        <View style={styles.problem}>
          <Problem error={error} onRetry={() => void refetch()} />
        </View>
      )}
      <IncidentList
        key={search}
        incidents={data}
        blank={error ? null : blank}
        onEndReached={() => hasNextPage && !isFetchingNextPage && void fetchNextPage()}
      />
    </>
  );
}

const styles = StyleSheet.create({ problem: { paddingHorizontal: space.lg, paddingBottom: space.md } });
