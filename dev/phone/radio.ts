import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import type { FaultProxy } from '../link/fault-proxy';

export interface Radio {
  fetch: typeof fetch;
  /** Resolves when nothing moves any more: each request has ended, or waits on the clock or for good. */
  settle(): Promise<void>;
  /** Drops the open connections, as the system does for a dead app. */
  hangUp(): void;
}

const NUMBER = 'x-n';

/** The phone's requests, numbered so that each can be found among the proxy's exchanges. */
export function createRadio(link: FaultProxy, isOff: () => boolean): Radio {
  const inFlight = new Map<string, AbortController>();
  let made = 0;

  const isParked = (number: string): boolean =>
    link.exchanges.findLast(({ headers }) => headers[NUMBER] === number)?.parked ?? false;

  return {
    async fetch(url, request = {}) {
      if (isOff() || request.signal?.aborted) throw new TypeError('Network request failed');
      const number = String((made += 1));
      const controller = new AbortController();
      const headers = new Headers(request.headers);
      headers.set(NUMBER, number);
      request.signal?.addEventListener('abort', () => controller.abort());
      inFlight.set(number, controller);
      try {
        const response = await fetch(url, { ...request, headers, signal: controller.signal });
        const body = await response.arrayBuffer();
        return new Response(body.byteLength > 0 ? body : null, response);
      } finally {
        inFlight.delete(number);
      }
    },

    async settle() {
      for (let quietTurns = 0; quietTurns < 2;) {
        await nextTurn();
        const quiet = link.atServer() === 0 && [...inFlight.keys()].every(isParked);
        quietTurns = quiet ? quietTurns + 1 : 0;
        if (!quiet) await sleep(2);
      }
    },

    hangUp: () => inFlight.forEach((controller) => controller.abort()),
  };
}
