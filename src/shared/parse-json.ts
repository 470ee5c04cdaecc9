import type { z } from 'zod';

/** Null for text that is missing, is not JSON or has another shape, such as an older release stored. */
export function parseJson<T>(text: string | null | undefined, schema: z.ZodType<T>): T | null {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
