import { FORECAST_LAYERS } from '@domain/sea-layers';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { savedValues } from '@/shared/database';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { warn } from '@/shared/warn';

const NAME = 'sea-layers';
const choiceSchema = z.object({ layer: z.enum(FORECAST_LAYERS).nullable(), depth: z.boolean() });
export type LayerChoice = z.infer<typeof choiceSchema>;

const PLAIN_CHART: LayerChoice = { layer: null, depth: false };

/** What the user has switched on. It outlasts a restart. */
export function useLayerChoice(): [LayerChoice, (changes: Partial<LayerChoice>) => void] {
  const accountId = useAccountId();
  const client = useQueryClient();
  const queryKey = [NAME, accountId];
  const { data } = useQuery({
    queryKey,
    queryFn: () => savedValues.read(accountId, NAME, choiceSchema),
    staleTime: Infinity,
  });
  const choice = data ?? PLAIN_CHART;

  function choose(changes: Partial<LayerChoice>): void {
    const next = { ...choice, ...changes };
    // A pending read of the stored choice would overwrite this one.
    void client.cancelQueries({ queryKey });
    client.setQueryData(queryKey, next);
    savedValues.write(accountId, NAME, next).catch(warn('The choice of layers was not saved'));
  }
  return [choice, choose];
}
