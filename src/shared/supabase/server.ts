import { probeReplySchema } from '@domain/alert-request';
import { readRefusal } from '@domain/refusal';
import { createClient, type FunctionInvokeOptions } from '@supabase/supabase-js';
import { z } from 'zod';

import { type Connection, type Limits, withinLimits } from './connection';
import { ServerError, unreachable } from './server-error';
import type { Session } from './session';

export interface CallOptions extends Limits {
  /** Goes as this account or not at all. */
  accountId?: string;
  /** Exempts the call from `setUrgentOnly`. */
  urgent?: boolean;
}

type Body = FunctionInvokeOptions['body'];
/** Given as a function, it is worked out at the last moment, after any wait for a token. */
type Late<T> = T | (() => T);

/** Calls as the signed-in account. Each gives a reply that fits `schema`, or rejects with a ServerError. */
export interface Server {
  rpc<T>(name: string, args: Late<object>, schema: z.ZodType<T>, options?: CallOptions): Promise<T>;
  /** POSTs to an edge function. An `application/octet-stream` reply is a Blob. */
  post<T>(path: string, body: Late<Body>, schema: z.ZodType<T>, options?: CallOptions): Promise<T>;
  get<T>(path: string, schema: z.ZodType<T>, options?: CallOptions): Promise<T>;
  /** Whether our server answers a tiny request. Needs no sign-in. */
  probe(limits?: Limits): Promise<boolean>;
  /** While enabled, new calls without `urgent` wait, within their timeout. Calls in flight continue. */
  setUrgentOnly(enabled: boolean): void;
}

interface Reply {
  status: number;
  body: unknown;
}

/** PostgREST's own 4xx, as for a value that Postgres cannot store. Sending it again would not help. */
const databaseErrorSchema = z.object({ code: z.string().regex(/^(\d\d[0-9A-Z]{3}|P0\d{3}|PGRST\d+)$/) });

function interpret<T>({ status, body }: Reply, schema: z.ZodType<T>): T {
  if (status >= 200 && status < 300) {
    const parsed = schema.safeParse(body);
    if (parsed.success) return parsed.data;
    throw Object.assign(unreachable(), { cause: parsed.error });
  }
  if (status >= 400 && status < 500 && ![401, 408, 429].includes(status)) {
    const refusal = readRefusal(body);
    if (refusal) throw new ServerError('refused', refusal.code, refusal.limit);
    if (databaseErrorSchema.safeParse(body).success) throw new ServerError('refused');
  }
  throw unreachable(status);
}

function settle<T>(value: Late<T>): T {
  return typeof value === 'function' ? (value as () => T)() : value;
}

export function createServer({ url, key, clock, fetch }: Connection, session: Session): Server {
  // `accessToken` turns the SDK's own session keeping off. Each call names the token that it was checked for.
  const client = createClient(url, key, { accessToken: async () => null, global: { fetch } });
  const deferredCalls = new Set<() => void>();
  let urgentOnly = false;

  function deferCall(signal: AbortSignal): Promise<void> {
    return new Promise((resume, reject) => {
      deferredCalls.add(resume);
      signal.addEventListener('abort', () => {
        deferredCalls.delete(resume);
        reject(unreachable());
      });
    });
  }

  function call<T>(
    schema: z.ZodType<T>,
    options: CallOptions | undefined,
    request: (authorization: string, signal: AbortSignal) => Promise<Reply>,
  ): Promise<T> {
    const accountId = options?.accountId ?? session.state.getState().account?.id;
    return withinLimits(clock, options ?? {}, async (signal) => {
      const token = await session.accessToken({ accountId });
      if (urgentOnly && !options?.urgent) await deferCall(signal);
      const reply = await request(`Bearer ${token}`, signal);
      if (reply.status !== 401) return interpret(reply, schema);
      const renewed = await session.accessToken({ accountId, rejected: token });
      return interpret(await request(`Bearer ${renewed}`, signal), schema);
    });
  }

  async function invoke(path: string, options: FunctionInvokeOptions): Promise<Reply> {
    const { data, error, response } = await client.functions.invoke<unknown>(path, options);
    return { status: response?.status ?? 0, body: error ? await response?.json().catch(() => null) : data };
  }

  return {
    rpc: (name, args, schema, options) =>
      call(schema, options, async (authorization, signal) => {
        const { status, data, error } = await client
          .rpc(name, settle(args))
          .setHeader('Authorization', authorization)
          .abortSignal(signal);
        // A 200 that is not JSON comes back as an error with that status.
        return { status: error && status < 300 ? 0 : status, body: error ?? data };
      }),

    post: (path, body, schema, options) =>
      call(schema, options, (Authorization, signal) =>
        invoke(path, { body: settle(body), headers: { Authorization }, signal }),
      ),

    get: (path, schema, options) =>
      call(schema, options, (Authorization, signal) =>
        invoke(path, { method: 'GET', headers: { Authorization }, signal }),
      ),

    probe: (limits = {}) =>
      withinLimits(clock, limits, (signal) => invoke('alerts', { method: 'GET', signal })).then(
        ({ body }) => probeReplySchema.safeParse(body).success,
        () => false,
      ),

    setUrgentOnly(enabled) {
      urgentOnly = enabled;
      if (enabled) return;
      for (const resume of deferredCalls) resume();
      deferredCalls.clear();
    },
  };
}
