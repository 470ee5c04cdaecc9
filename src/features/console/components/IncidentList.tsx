import type { Incident } from '@domain/console';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/shared/theme';

import { IncidentCard } from './IncidentCard';

interface Props {
  incidents: Incident[] | undefined;
  blank: ReactElement | null;
  onEndReached?: () => void;
}

export function IncidentList({ incidents, blank, onEndReached }: Props): ReactElement {
  return (
    <FlashList
      data={incidents}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <IncidentCard incident={item} />}
      ListEmptyComponent={blank}
      onEndReached={onEndReached}
      // Holding the cards still would leave a new SOS out of sight above them.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
