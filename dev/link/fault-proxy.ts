import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { type Clock, clock as realClock } from '@/shared/device/clock';

import { listen } from '../stack/listen';
import { assertLoopback } from '../stack/ports';
import { localSupabase } from '../stack/state';
import type { LinkFault } from './faults';
import { forward, madeUpReply, type WholeReply } from './upstream';

export * from './faults';

export interface Exchange {
  /** "METHOD /path?query" */
  line: string;
  headers: IncomingMessage['headers'];
  body: string;
  /** When it came, by the proxy's clock. */
  at: number;
  fault: LinkFault['mode'] | null;
  /** What the server answered, whether or not the sender heard it. Null if it never got there. */
  serverStatus: number | null;
  /** Whether it is waiting on the clock, or for good, and not on real work. */
  parked: boolean;
}

export interface FaultProxy {
  /** Use it in place of the Supabase URL. */
  url: string;
  /** Every request so far, oldest first. */
  exchanges: Exchange[];
  /** Adds a fault, and gives the function that ends it. Of those that match a request, the newest strikes. */
  add(fault: LinkFault): () => void;
  /** Ends every fault. Requests that already hang stay so. */
  heal(): void;
  /** How many requests the server is working on. A controlled clock should stand still until there are none. */
  atServer(): number;
  close(): Promise<void>;
}

export interface FaultProxyOptions {
  /** The local Supabase by default. */
  target?: string;
  /** The clock on which `slow` and `late` wait. */
  clock?: Pick<Clock, 'now' | 'after'>;
}

const LOGIN_PATH = '/harbour-wifi';
const LOGIN_PAGE =
  '<!doctype html><title>Harbour Wi-Fi</title><form><button>Accept the terms</button></form>';
/** TCP's and TLS 1.3's. A link this bad is taken to keep no connection open between requests. */
const HANDSHAKE_ROUND_TRIPS = 2;

function answer(response: ServerResponse, { status, headers, body }: WholeReply, cutAt?: number): void {
  response.writeHead(status, { ...headers, 'content-length': body.length });
  if (cutAt === undefined) response.end(body);
  else response.write(body.subarray(0, cutAt), () => response.destroy());
}

/** An HTTP proxy on loopback that stands for the link between one phone and the server. */
export async function startFaultProxy(options: FaultProxyOptions = {}): Promise<FaultProxy> {
  const { target = localSupabase().url, clock = realClock } = options;
  assertLoopback(target);

  const exchanges: Exchange[] = [];
  const strikesLeft = new Map<LinkFault, number>();
  const freeAt = { up: 0, down: 0 };
  let atServer = 0;

  function strike(line: string): LinkFault | undefined {
    const [fault, left = 0] =
      [...strikesLeft].reverse().find(([{ only }, count]) => count > 0 && (only?.test(line) ?? true)) ?? [];
    if (fault) strikesLeft.set(fault, left - 1);
    return fault;
  }

  /** How long these bytes take to get onto the link, behind those already queued for it. */
  function queueMs(direction: 'up' | 'down', headers: object, body: Buffer, bitsPerSecond: number): number {
    const bits = (JSON.stringify(headers).length + body.length) * 8;
    freeAt[direction] = Math.max(freeAt[direction], clock.now()) + Math.ceil((bits * 1000) / bitsPerSecond);
    return freeAt[direction] - clock.now();
  }

  async function carry(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await buffer(request);
    if (request.url === LOGIN_PATH) return answer(response, madeUpReply(200, 'text/html', LOGIN_PAGE));

    const line = `${request.method} ${request.url}`;
    // A browser's preflight is let through, so that the fault strikes the request itself.
    const fault = request.method === 'OPTIONS' ? undefined : strike(line);
    const exchange: Exchange = {
      line,
      headers: request.headers,
      body: body.toString(),
      at: clock.now(),
      fault: fault?.mode ?? null,
      serverStatus: null,
      parked: false,
    };
    exchanges.push(exchange);

    const park = (delayMs?: number): Promise<void> =>
      new Promise((resume) => {
        exchange.parked = true;
        if (delayMs === undefined) return;
        clock.after(delayMs, () => {
          exchange.parked = false;
          resume();
        });
      });
    const deliver = async (): Promise<WholeReply> => {
      atServer += 1;
      const reply = await forward(target, request, body);
      atServer -= 1;
      exchange.serverStatus = reply.status;
      return reply;
    };

    switch (fault?.mode) {
      case undefined:
        return answer(response, await deliver());
      case 'offline':
        return void response.destroy();
      case 'hang':
        return park();
      case 'portal':
        return answer(response, madeUpReply(fault.status, 'text/html', LOGIN_PAGE, LOGIN_PATH));
      case 'status': {
        const json = JSON.stringify(fault.body ?? { message: 'The gateway turned the request away' });
        return answer(response, madeUpReply(fault.status, 'application/json', json));
      }
      case 'lose-reply':
        await deliver();
        return void response.destroy();
      case 'hang-reply':
        await deliver();
        return park();
      case 'cut-reply': {
        const reply = await deliver();
        return answer(response, reply, Math.floor(reply.body.length / 2));
      }
      case 'duplicate': {
        const [, reply] = await Promise.all([deliver(), deliver()]);
        exchange.serverStatus = reply.status;
        return answer(response, reply);
      }
      case 'late':
        await park(fault.delayMs);
        return answer(response, await deliver());
      case 'slow': {
        const { bitsPerSecond, roundTripMs } = fault;
        await park(HANDSHAKE_ROUND_TRIPS * roundTripMs);
        if (response.destroyed) return;
        await park(queueMs('up', request.headers, body, bitsPerSecond) + roundTripMs / 2);
        const reply = await deliver();
        await park(queueMs('down', reply.headers, reply.body, bitsPerSecond) + roundTripMs / 2);
        return answer(response, reply);
      }
    }
  }

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    carry(request, response).catch((error: Error) => response.destroy(error));
  });
  return {
    ...(await listen(server)),
    exchanges,
    add(fault) {
      const own = { ...fault };
      strikesLeft.set(own, fault.times ?? Infinity);
      return () => void strikesLeft.delete(own);
    },
    heal: () => strikesLeft.clear(),
    atServer: () => atServer,
  };
}
