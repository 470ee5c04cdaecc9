import { Agent, type IncomingHttpHeaders, type IncomingMessage, request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

export interface WholeReply {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

// Shorter than a server's usual 5 s, so that a connection is never reused just as the server closes it.
const agent = new Agent({ keepAlive: true, timeout: 2000 });

export function madeUpReply(status: number, type: string, body: string, location?: string): WholeReply {
  const headers = { 'content-type': type, 'access-control-allow-origin': '*', ...(location && { location }) };
  return { status, headers, body: Buffer.from(body) };
}

/** Passes a request to the server and reads its whole reply. A server that is down gives a gateway's 502. */
export function forward(target: string, request: IncomingMessage, body: Buffer): Promise<WholeReply> {
  const { host: _host, connection: _connection, ...headers } = request.headers;
  return new Promise<IncomingMessage>((resolve, reject) => {
    httpRequest(target, { agent, headers, method: request.method, path: request.url }, resolve)
      .on('error', reject)
      .end(body);
  })
    .then(async (reply) => {
      const {
        'transfer-encoding': _chunked,
        'keep-alive': _idle,
        connection: _kept,
        ...passed
      } = reply.headers;
      return { status: reply.statusCode ?? 502, headers: passed, body: await buffer(reply) };
    })
    .catch((error: unknown) => madeUpReply(502, 'text/plain', String(error)));
}
