/**
 * Why a call brought no value.
 * - `refused`: our server said no, and `code` says why.
 * - `unreachable`: worth another try. `code` is `no_answer`, or `server_trouble` if the server failed.
 * - `signed_out`: the call needs a sign-in that this phone does not have.
 */
export class ServerError extends Error {
  override name = 'ServerError';
  readonly kind: 'refused' | 'unreachable' | 'signed_out';
  readonly code: string;
  /** The limit that was passed, where there is one. */
  readonly limit: number | null;

  constructor(kind: ServerError['kind'], code: string = kind, limit: number | null = null) {
    super(`${kind}: ${code}`);
    this.kind = kind;
    this.code = code;
    this.limit = limit;
  }
}

export function isRefusal(error: unknown): error is ServerError & { kind: 'refused' } {
  return error instanceof ServerError && error.kind === 'refused';
}

/** For a reply that is neither a value nor a refusal, or for none at all. */
export function unreachable(status = 0): ServerError {
  const trouble = status >= 500 || status === 429 || status === 401;
  return new ServerError('unreachable', trouble ? 'server_trouble' : 'no_answer');
}
