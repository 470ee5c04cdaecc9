import { z } from 'zod';

/** An ISO time, with `Z` as phones write it or an offset as Postgres does, which takes none of 16 hours. */
export const instantSchema = z.iso.datetime({ offset: true }).regex(/(Z|[+-](0\d|1[0-5]):\d\d)$/);
export const idSchema = z.guid();

/** Characters as Postgres counts them: an emoji is one, not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Trimmed text of at most `limit` characters. Its error message is a key for the app to translate. */
export function textSchema(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => characterCount(text) <= limit, 'too_long');
}
