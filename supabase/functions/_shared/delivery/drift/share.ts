import { z } from 'zod';

import { driftRunSchema } from '../../domain/drift.ts';
import { DEMO_MARK, DRIFT_WORDS, driftTitle } from '../../domain/drift-words.ts';
import type { Notice } from '../notice.ts';

const factsSchema = z.object({
  message: z.string().nullable(),
  operator_name: z.string().nullable(),
  drift: driftRunSchema.pick({
    id: true,
    object_type: true,
    hours: true,
    demo: true,
    start_lat: true,
    start_lon: true,
    start_at: true,
  }),
});

/** What a shared drift's push and mail have in common. */
export function readShare({
  facts,
  recipient: { language },
}: Notice): z.infer<typeof factsSchema> & { title: string; path: string } {
  const share = factsSchema.parse(facts);
  const title = `${DRIFT_WORDS[language].arrived}: ${driftTitle(share.drift, language)}`;
  return {
    ...share,
    title: share.drift.demo ? `${DEMO_MARK} · ${title}` : title,
    path: `/drift/${share.drift.id}`,
  };
}
