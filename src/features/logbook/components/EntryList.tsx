import type { Section } from '@domain/logbook';
import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LoadingCards } from '@/shared/components/LoadingCards';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { rereadLogbook } from '@/shared/logbook';
import { space } from '@/shared/theme';

import { useRefresh } from '../hooks/useRefresh';

interface Props<Entry> {
  section: Section;
  entries: Entry[] | undefined;
  /** SQLite's. */
  error: Error | null;
  onEndReached: (shown: number) => void;
  card: (entry: Entry) => ReactElement;
  head?: ReactNode;
  empty: ReactNode;
  foot?: ReactNode;
}

export function EntryList<Entry extends { id: string }>(props: Props<Entry>): ReactElement {
  const { section, entries, error, onEndReached, card, head, empty, foot } = props;
  const { t } = useTranslation();
  const refresh = useRefresh(section, useIsFocused());
  const shown = entries?.length ?? 0;
  const loading = entries ? refresh.isLoading : !error;
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.block}>{card(item)}</View>}
      onEndReached={() => onEndReached(shown)}
      // A new entry at the top must come into sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The search field's keyboard covers the SOS button. On web, keyboardDismissMode would also blur the
      // field when filtering shortens the list.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={Boolean(head || error || refresh.error) && styles.block}>
          {head}
          <Problem error={error} onRetry={() => rereadLogbook(section)} />
          {shown === 0 ? (
            <Problem error={refresh.error} title={t('logbook.unchecked')} onRetry={refresh.refetch} />
          ) : (
            refresh.error && <Notice tone="neutral" icon={CloudOff} message={t('logbook.unchecked')} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.block}>
          {shown === 0 && (loading ? <LoadingCards /> : !error && empty)}
          {entries && foot}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  block: { gap: space.md, paddingBottom: space.md },
});
