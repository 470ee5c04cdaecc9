import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountId } from '@/shared/hooks/useAccountId';
import { warn } from '@/shared/warn';

import { markOnboarded, wasOnboarded } from '../service/steps';

interface Onboarding {
  status: 'reading' | 'due' | 'done';
  finish: () => void;
}

/** Whether this account has been through onboarding on this phone. It never waits for the network. */
export function useOnboarding(): Onboarding {
  const accountId = useAccountId();
  const queryClient = useQueryClient();
  const queryKey = ['onboarded', accountId];
  const { data, isLoading } = useQuery({
    queryKey,
    // Storage that cannot be read must not stand between anyone and the SOS button.
    queryFn: () => wasOnboarded(accountId).catch(() => true),
    staleTime: Infinity,
    enabled: accountId !== '',
  });
  return {
    status: isLoading ? 'reading' : data === false ? 'due' : 'done',
    finish: () => {
      queryClient.setQueryData(queryKey, true);
      markOnboarded(accountId).catch(warn('The end of onboarding was not saved'));
    },
  };
}
