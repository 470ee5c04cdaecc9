import { historySince } from '@domain/logbook';
import { useIsFocused } from '@react-navigation/native';

import { useEntitlement } from '@/features/account';
import { useLogbookReading } from '@/shared/logbook';

import { useListLength } from './useListLength';

interface History<Entry> {
  entries: Entry[] | undefined;
  error: Error | null;
  onEndReached: (shown: number) => void;
}

/** The trips or alerts within the plan's history. */
export function useHistory<Entry>(
  section: 'trips' | 'alerts',
  newest: (accountId: string, count: number, since: number) => Promise<Entry[]>,
): History<Entry> {
  const { plan, limits } = useEntitlement();
  const [count, onEndReached] = useListLength();
  const { data, error } = useLogbookReading(
    section,
    { count, plan },
    (accountId) => newest(accountId, count, historySince(section, limits, Date.now())),
    useIsFocused(),
  );
  return { entries: data, error, onEndReached };
}
