import { createClient, type SupabaseClient, type WebSocketLikeConstructor } from '@supabase/supabase-js';
import WebSocket from 'ws';

/** A Supabase client for a script: it stores nothing and starts no timer. */
export function createNodeClient(url: string, key: string, fetcher?: typeof fetch): SupabaseClient {
  return createClient(url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { fetch: fetcher },
    // Realtime is never connected, but on Node 20 the client cannot be made without a transport.
    realtime: { transport: WebSocket as unknown as WebSocketLikeConstructor },
  });
}
