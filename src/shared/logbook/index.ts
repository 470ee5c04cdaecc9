import type { Section } from '@domain/logbook';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { database } from '@/shared/database';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { queryClient } from '@/shared/query';
import { server } from '@/shared/supabase/client';

import { createLogbookCopy } from './logbook-copy';

/** Makes the screens read that section from SQLite again. */
export async function rereadLogbook(section: Section): Promise<void> {
  const queryKey = ['logbook', section];
  // Without this, a first reading that began before the change would stand.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export const logbookCopy = createLogbookCopy({ database, server, onChange: rereadLogbook });

/** Reads from SQLite. While `question` changes, the last answer stays on show. */
export function useLogbookReading<Answer>(
  section: Section,
  question: unknown,
  read: (accountId: string) => Promise<Answer>,
  timing?: { enabled?: boolean; staleTime?: number },
): UseQueryResult<Answer> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: ['logbook', section, accountId, question],
    queryFn: () => read(accountId),
    placeholderData: keepPreviousData,
    ...timing,
  });
}
