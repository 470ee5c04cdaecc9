import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import type { RunningStack } from '../lifecycle';
import { listen } from '../listen';
import { localUrl, ports } from '../ports';
import { Channel, type SenderFault } from './channel';
import { answerPush, type JsonReply, type PushNotification } from './push-gateway';
import { createSmtpServer } from './smtp';

interface Channels {
  mail: Channel<string>;
  push: Channel<PushNotification>;
}

/** The push fake's one route, and those by which test workers read messages and set faults. */
async function answer(channels: Channels, request: IncomingMessage): Promise<JsonReply> {
  const { pathname, searchParams } = new URL(request.url ?? '/', localUrl(ports().senders));
  const [, resource, name, faultId] = pathname.split('/');
  if (name !== 'mail' && name !== 'push') return { status: 404, body: null };

  switch (`${request.method} ${resource}`) {
    case 'POST api':
      return answerPush(channels.push, request.headers.authorization, await json(request));
    case 'GET captured': {
      const captured = channels[name].captured(searchParams.get('recipient'));
      return { status: 200, body: captured.slice(Number(searchParams.get('skip'))) };
    }
    case 'PUT faults':
      channels[name].faults.set(faultId, (await json(request)) as SenderFault);
      return { status: 200, body: null };
    case 'DELETE faults':
      if (faultId) channels[name].faults.delete(faultId);
      else channels[name].faults.clear();
      return { status: 200, body: null };
    default:
      return { status: 404, body: null };
  }
}

export async function startSenders(bindAddress: string): Promise<RunningStack> {
  const channels: Channels = { mail: new Channel(), push: new Channel() };
  const server = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    const { status, body } = await answer(channels, request).catch((error: unknown) => ({
      status: 400,
      body: { code: 400, message: String(error) },
    }));
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  const http = await listen(server, ports().senders, bindAddress);
  const smtpServer = createSmtpServer(channels.mail);
  const smtp = await listen(smtpServer, ports().smtp, bindAddress).catch(async (error: unknown) => {
    await http.close();
    throw error;
  });
  return { stop: async () => void (await Promise.all([http.close(), smtp.close()])) };
}
