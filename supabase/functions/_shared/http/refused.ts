import type { Refusal, RefusalCode } from '../domain/refusal.ts';

/** Thrown anywhere under a handler, it becomes the reply. */
export class Refused extends Error implements Refusal {
  constructor(
    readonly status: number,
    readonly code: RefusalCode,
    readonly limit: number | null = null,
  ) {
    super(code);
  }
}
