import type { ReceivedAlert } from '@domain/inbox';
import { isWorrying, type Watched } from '@domain/watch';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PushWarning } from '@/features/inbox';
import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useSessionStore } from '@/store/useSessionStore';

import { MarinerCard } from '../components/MarinerCard';
import { OutOfDate } from '../components/OutOfDate';
import { useSosOf } from '../hooks/useSosOf';
import { useWatchList } from '../hooks/useWatchList';

function urgency({ trip, sos }: Watched & { sos?: ReceivedAlert }): number {
  if (sos) return 3;
  if (!trip || trip.ended_at) return 0;
  return isWorrying(trip) ? 2 : 1;
}

export function FamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSessionStore(({ account }) => account?.email);
  const sosOf = useSosOf();
  const list = useWatchList({ inSight: useIsFocused() });
  const { data, error, refetch } = list;
  useEffect(() => navigation.addListener('focus', refetch), [navigation, refetch]);

  const mariners = (data?.mariners ?? [])
    .map((watched) => ({ ...watched, sos: sosOf(watched.mariner) }))
    .sort((a, b) => urgency(b) - urgency(a));
  return (
    <Page tab title={t('common.tabs.family')}>
      {data ? <OutOfDate poll={list} /> : <Problem error={error} onRetry={refetch} />}
      {!data && !error && <LoadingCards count={2} />}
      {mariners.map((watched) => (
        <MarinerCard key={watched.mariner.id} {...watched} />
      ))}
      {mariners.length > 0 && <PushWarning />}
      {data?.mariners.length === 0 && (
        <BlankState
          icon={Users}
          title={t('family.empty.title')}
          message={t('family.empty.message', { email })}
        />
      )}
      <RowGroup>
        <Row
          icon={UserPlus}
          title={t('family.own.title')}
          detail={t('family.own.detail')}
          onPress={() => navigation.navigate('Contacts')}
        />
      </RowGroup>
    </Page>
  );
}
