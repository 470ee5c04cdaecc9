import { readFile } from 'node:fs/promises';
import { createServer, type OutgoingHttpHeaders } from 'node:http';
import { join } from 'node:path';

import { localSupabase, type Mail, mailTo, pushesTo, sql } from '../stack';
import { listen, type Listening } from '../stack/listen';
import { ports } from '../stack/ports';
import { readAuthMail } from '../stack/supabase-cli';

interface Entry {
  to: string;
  title?: string;
  text?: string;
  at?: number;
  links?: { label: string; href: string }[];
}

interface Resource {
  headers: OutgoingHttpHeaders;
  body: string | Buffer;
}

const utf8 = (type: string): OutgoingHttpHeaders => ({ 'content-type': `${type}; charset=utf-8` });

async function listMessages(mail: Mail[]): Promise<Record<string, Entry[]>> {
  const phones = await sql(
    'select t.token, p.email from public.push_tokens t join public.profiles p on p.id = t.user_id',
  );
  const owners = new Map<string, string>(phones.map(({ token, email }) => [token, email]));
  return {
    codes: (await readAuthMail(localSupabase())).map(({ to, code, subject }) => ({
      to,
      title: code,
      text: subject,
    })),
    pushes: (await pushesTo()).map(({ recipient, title, message, receivedAt }) => ({
      to: owners.get(recipient) ?? recipient,
      title,
      text: message,
      at: receivedAt,
    })),
    mail: mail.map(({ recipient, subject, receivedAt, attachments }, index) => ({
      to: recipient,
      title: subject,
      at: receivedAt,
      links: [
        { label: 'Read', href: `/mail/${index}` },
        ...attachments.map(({ filename = 'Attachment' }, part) => ({
          label: filename,
          href: `/mail/${index}/${part}`,
        })),
      ],
    })),
  };
}

function mailResource({ html, text = '', attachments }: Mail, path: string, part?: string): Resource {
  const attachment = attachments[Number(part)];
  if (attachment) {
    const disposition = `attachment; filename*=UTF-8''${encodeURIComponent(attachment.filename ?? 'file')}`;
    return {
      headers: { 'content-type': attachment.contentType, 'content-disposition': disposition },
      body: attachment.content,
    };
  }
  if (!html) return { headers: utf8('text/plain'), body: text };
  return {
    headers: { ...utf8('text/html'), 'content-security-policy': "script-src 'none'" },
    body: attachments.reduce(
      (page, { cid }, index) => page.replaceAll(`cid:${cid}`, `${path}/${index}`),
      html,
    ),
  };
}

/** Serves the page of captured sign-in codes, pushes and mail. */
export function serveMessages(): Promise<Listening> {
  const mail: Mail[] = [];

  async function find(path: string): Promise<Resource | undefined> {
    if (path === '/')
      return { headers: utf8('text/html'), body: await readFile(join(__dirname, 'page.html')) };
    const known = mail.length;
    (await mailTo(undefined, known)).forEach((message, index) => (mail[known + index] = message));
    if (path === '/messages.json') {
      return { headers: utf8('application/json'), body: JSON.stringify(await listMessages(mail)) };
    }
    const [, index, part] = /^\/mail\/(\d+)(?:\/(\d+))?$/.exec(path) ?? [];
    return mail[Number(index)] && mailResource(mail[Number(index)], path, part);
  }

  const server = createServer((request, response) => {
    find(request.url ?? '/').then(
      (resource) => response.writeHead(resource ? 200 : 404, resource?.headers).end(resource?.body),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  return listen(server, ports().messages);
}
