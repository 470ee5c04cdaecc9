import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

import { localUrl, LOOPBACK } from './ports';

export interface Listening {
  url: string;
  /** Stops listening and drops the open connections. */
  close(): Promise<void>;
}

/** Listens on loopback, on any free port if none is given. */
export async function listen(server: Server, port = 0): Promise<Listening> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.setNoDelay());
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK), 'listening').catch((cause: unknown) => {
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
