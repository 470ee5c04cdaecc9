import type { DriftSummary } from '@domain/drift-share';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankState } from '@/shared/components/BlankState';
import { Button } from '@/shared/components/Button';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { useWording } from '@/shared/i18n/useWording';
import { palette, space } from '@/shared/theme';

import { AllowanceLock } from '../components/AllowanceLock';
import { DriftCard } from '../components/DriftCard';
import { useDriftAllowance } from '../hooks/useDriftAllowance';
import { useDriftList, useOlderDrifts } from '../hooks/useDriftList';

interface Entry {
  drift: DriftSummary;
  opensDay: boolean;
}

export function DriftsScreen(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const allowance = useDriftAllowance();
  const { data: latest, error, refetch } = useDriftList();
  const older = useOlderDrifts(latest ?? []);
  useEffect(() => navigation.addListener('focus', refetch), [navigation, refetch]);

  const entries = [...(latest ?? []), ...older.drifts].map((drift, at, drifts): Entry => ({
    drift,
    opensDay: at === 0 || !isSameDay(drift.listed_at, drifts[at - 1].listed_at),
  }));
  const offer =
    allowance?.left === 0 ? (
      <AllowanceLock {...allowance} />
    ) : (
      <Button icon={Route} label={t('drift.calculate')} onPress={() => navigation.navigate('NewDrift')} />
    );
  // On Free every drift is the rescue team's, and the offer of a plan must not push it out of sight.
  const offerLast = allowance?.limit === 0 && entries.length > 0;
  return (
    <Page tab fill title={t('common.tabs.drift')}>
      <FlashList
        data={entries}
        keyExtractor={({ drift }) => drift.id}
        contentContainerStyle={styles.list}
        // A drift that arrives at the top must come into sight.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={older.loadMore}
        ListHeaderComponent={
          <View style={styles.head}>
            {!offerLast && offer}
            <Problem error={error} title={t('drift.list.unchecked')} onRetry={refetch} />
            {!latest && !error && <LoadingCards />}
            {latest?.length === 0 && (
              <BlankState
                icon={Route}
                title={t('drift.list.emptyTitle')}
                message={t('drift.list.emptyMessage')}
              />
            )}
          </View>
        }
        renderItem={({ item: { drift, opensDay } }) => (
          <View style={styles.entry}>
            {opensDay && (
              <Text variant="label" role="heading" color={palette.muted} style={styles.day}>
                {format.date(drift.listed_at)}
              </Text>
            )}
            <DriftCard drift={drift} onPress={() => navigation.navigate('Drift', { id: drift.id })} />
          </View>
        )}
        ListFooterComponent={
          <View style={styles.entry}>
            {older.loading ? <LoadingCards /> : <Problem error={older.error} onRetry={older.loadMore} />}
            {offerLast && offer}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  head: { gap: space.md, paddingTop: space.sm },
  entry: { gap: space.sm, paddingTop: space.md },
  day: { marginTop: space.sm },
});
