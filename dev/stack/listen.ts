import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

import { localUrl, LOOPBACK } from './ports';

export interface Listening {
  url: string;
  /** Stops listening and drops the open connections. */
  close(): Promise<void>;
}

/** Listens on `address` and `port`. Port 0 selects any free port. */
export async function listen(server: Server, port = 0, address = LOOPBACK): Promise<Listening> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.setNoDelay());
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, address), 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} is in use: stop the other run, or set VIGIAMAR_PORT to a free port.`, {
      cause,
    });
  });
  return {
    url: localUrl((server.address() as AddressInfo).port),
    async close() {
      const closed = once(server.close(), 'close');
      sockets.forEach((socket) => socket.destroy());
      await closed;
    },
  };
}
