import { LIMITS } from '@domain/limits';
import { tripIntervalSchema } from '@domain/profile';
import { instantSchema } from '@domain/wire';
import { z } from 'zod';

/** A later return is taken for a slip in the month or year, which would put off the overdue notice. */
export const FURTHEST_RETURN_DAYS = 90;

const blank = z
  .string()
  .trim()
  .length(0)
  .transform(() => null);

const comingTime = instantSchema
  .transform((at) => Date.parse(at))
  .refine((at) => at > Date.now() && at < Date.now() + FURTHEST_RETURN_DAYS * 86_400_000);

/** "3", or "3 people". */
const headCount = z
  .string()
  .transform((typed) => Number(/^\s*(\d+)(\s*[a-z]+\.?)?\s*$/i.exec(typed)?.[1]))
  .pipe(z.int().min(1).max(LIMITS.aboard));

export const returnFormSchema = z.object({ returnAt: z.union([blank, comingTime]) });

export const tripFormSchema = returnFormSchema.extend({
  contactIds: z.array(z.string()).min(1),
  intervalS: tripIntervalSchema,
  aboard: z.union([blank, headCount]),
});
