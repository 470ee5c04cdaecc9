import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { savedValues } from '@/shared/database';
import { queryClient } from '@/shared/query';
import { warn } from '@/shared/warn';

import { useAccountId } from './useAccountId';

interface Options<Answer> {
  /** The query's key is `[name, accountId]`. */
  name: string;
  schema: z.ZodType<Answer>;
  ask: (call: { accountId: string; signal: AbortSignal }) => Promise<Answer>;
  refetchInterval?: number | false | (() => number);
  refetchIntervalInBackground?: boolean;
  staleTime?: number;
}

export interface SavedQuery<Answer> {
  data: Answer | undefined;
  /** When the server gave `data`. */
  answeredAt: number | undefined;
  /** Why the latest try failed. There may still be an older answer. */
  error: Error | null;
  /** True for the moment that reading the phone's copy takes. */
  restoring: boolean;
  refetch: () => void;
}

async function save(name: string, accountId: string, answer: unknown): Promise<void> {
  await savedValues.write(accountId, name, { answer, at: Date.now() }).catch(warn(`${name} was not saved`));
}

/** Shows and keeps an answer that came another way, as the reply to a change does. */
export async function replaceAnswer(name: string, accountId: string, answer: unknown): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [name, accountId] });
  await save(name, accountId, answer);
  queryClient.setQueryData([name, accountId], answer);
}

/** A query whose last answer is kept in SQLite, so that it shows at once and without signal. */
export function useSavedQuery<Answer>({ name, schema, ask, ...timing }: Options<Answer>): SavedQuery<Answer> {
  const accountId = useAccountId();
  const saved = useQuery({
    queryKey: ['saved', name, accountId],
    queryFn: () => savedValues.read(accountId, name, z.object({ answer: schema, at: z.number() })),
    staleTime: Infinity,
    enabled: accountId !== '',
  });
  const live = useQuery({
    queryKey: [name, accountId],
    queryFn: async ({ signal }) => {
      const answer = await ask({ accountId, signal });
      void save(name, accountId, answer);
      return answer;
    },
    enabled: accountId !== '',
    ...timing,
  });
  const answered = live.data !== undefined;
  return {
    data: answered ? live.data : saved.data?.answer,
    answeredAt: answered ? live.dataUpdatedAt : saved.data?.at,
    error: live.error,
    restoring: saved.isLoading && !answered,
    refetch: () => void live.refetch(),
  };
}
