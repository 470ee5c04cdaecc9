import { useQuery } from '@tanstack/react-query';

import { useProfile } from '@/features/account';

import { type Step, stepsFor } from '../service/steps';

/** Settled once, so that accepting the disclaimer does not change the steps that follow it. */
export function useSteps(): Step[] | undefined {
  const { data: profile, error } = useProfile();
  const steps = useQuery({
    queryKey: ['onboarding-steps'],
    queryFn: () => stepsFor(!profile?.disclaimer_accepted_at),
    enabled: profile !== undefined || error !== null,
    staleTime: Infinity,
  });
  return steps.isError ? ['disclaimer'] : steps.data;
}
