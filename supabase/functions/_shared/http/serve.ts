import { refusalBody } from '../domain/refusal.ts';
import { Refused } from './refused.ts';

/** Gives a Response, or a value to send as JSON. */
type Handler = (request: Request) => unknown;

// Callers prove who they are with a bearer token and never a cookie, so any origin may call.
const PREFLIGHT = {
  'Access-Control-Allow-Headers': 'authorization, *',
  'Access-Control-Allow-Methods': 'GET, POST',
  'Access-Control-Max-Age': '86400',
};

async function answer(request: Request, handler: Handler | undefined): Promise<Response> {
  if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: PREFLIGHT });
  try {
    if (!handler) throw new Refused(405, 'invalid_request');
    const result = await handler(request);
    return result instanceof Response ? result : Response.json(result ?? {});
  } catch (error) {
    if (error instanceof Refused) return Response.json(refusalBody(error), { status: error.status });
    console.error(error);
    return Response.json({ code: 'PT500', message: 'server_error' }, { status: 500 });
  }
}

export function serve(handlers: { GET?: Handler; POST?: Handler }): void {
  const byMethod = new Map(Object.entries(handlers));
  Deno.serve(async (request) => {
    const response = await answer(request, byMethod.get(request.method));
    response.headers.set('Access-Control-Allow-Origin', '*');
    if (!response.headers.has('Cache-Control')) response.headers.set('Cache-Control', 'no-store');
    return response;
  });
}

/** Starts work once the reply is on its way, and keeps Supabase's runtime from stopping the worker under it. */
export function afterReply(work: () => Promise<unknown>): void {
  const finished = new Promise((resume) => setTimeout(resume, 1))
    .then(work)
    .catch((error: unknown) => console.error(error));
  (globalThis as { EdgeRuntime?: { waitUntil(work: Promise<unknown>): void } }).EdgeRuntime?.waitUntil(
    finished,
  );
}
