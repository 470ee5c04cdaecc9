import { z } from 'zod';

/** An ISO time, with `Z` as phones write it or an offset as Postgres does. */
export const instantSchema = z.iso.datetime({ offset: true });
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
