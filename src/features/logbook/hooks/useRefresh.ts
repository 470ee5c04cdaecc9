import type { Section } from '@domain/logbook';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useEntitlement } from '@/features/account';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { logbookCopy } from '@/shared/logbook';

/** Checks a section against the server whenever it becomes `wanted`, the app returns or the plan changes. */
export function useRefresh(
  section: Section,
  wanted: boolean,
  timing?: { staleTime?: number; refetchInterval?: number | false },
): UseQueryResult<null> {
  const accountId = useAccountId();
  const { plan, known } = useEntitlement();
  return useQuery({
    queryKey: ['logbook-refresh', section, accountId, plan],
    queryFn: ({ signal }) => logbookCopy.refresh(accountId, section, signal).then(() => null),
    enabled: wanted && known,
    ...timing,
  });
}
