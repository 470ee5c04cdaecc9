import type { z } from 'zod';

import { LIMITS } from '../domain/limits.ts';
import { Refused } from './refused.ts';

/** The body as text, refused as soon as it passes the limit. */
export async function readText(request: Request): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for await (const chunk of request.body ?? []) {
    bytes += chunk.byteLength;
    if (bytes > LIMITS.requestBytes) throw new Refused(413, 'request_too_large', LIMITS.requestBytes);
    text += decoder.decode(chunk, { stream: true });
  }
  return text + decoder.decode();
}

/** Postgres stores neither NUL nor half a surrogate pair, and would fail the whole request over one. */
function storable(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;
}

export function parseJson<T>(text: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(text, storable));
  } catch {
    throw new Refused(400, 'invalid_request');
  }
}

export async function readJson<T>(request: Request, schema: z.ZodType<T>): Promise<T> {
  return parseJson(await readText(request), schema);
}
