import { z } from 'zod';

import { instantSchema } from './wire.ts';

/** The reply of `sea_coverage`: how far ahead a drift has both currents and wind. Null if it never has. */
export const seaCoverageSchema = z
  .object({ until: instantSchema, imported_at: instantSchema, demo: z.boolean() })
  .nullable();
export type SeaCoverage = z.infer<typeof seaCoverageSchema>;
