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

/** The trips or alerts within the plan's history, read again whenever they come into sight. */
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
    { enabled: useIsFocused() },
  );
  return { entries: data, error, onEndReached };
}
