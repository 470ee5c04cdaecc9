import type { Language } from '../domain/language.ts';
import { escapeMarkup } from '../domain/markup.ts';
import type { MailContent } from './notice.ts';

/** One part of a mail, in both its forms. The builders here take plain text and escape it. */
export interface Block {
  text: string;
  html: string;
}

const TONES = {
  emergency: '#C81E1E',
  warning: '#FFC247',
  test: '#1668B8',
  good: '#157A58',
  plain: '#16263F',
};
export type Tone = keyof typeof TONES;
export const MUTED = 'color:#55647A';
export const CELL = 'padding:8px 0;border-bottom:1px solid #DCE3EC;vertical-align:top';

const DISCLAIMER: Record<Language, string> = {
  es: 'Vigiamar es una herramienta de apoyo. No sustituye a la radio VHF, a los servicios de emergencia ni al equipo de seguridad obligatorio.',
  en: 'Vigiamar is a support tool. It does not replace VHF radio, the emergency services or required safety equipment.',
  pt: 'A Vigiamar é uma ferramenta de apoio. Não substitui o rádio VHF, os serviços de emergência nem o equipamento de segurança obrigatório.',
};

export function escapeHtml(text: string): string {
  return escapeMarkup(text).replaceAll('\n', '<br>');
}

export function paragraph(text: string): Block {
  return { text, html: `<p style="margin:0 0 16px">${escapeHtml(text)}</p>` };
}

function card(label: string, body: string, bodyStyle: string, caption?: string): string {
  return (
    `<div style="margin:0 0 16px;padding:16px;border-radius:16px;background:#F3F5F8">` +
    `<div style="${MUTED};font-size:14px">${escapeHtml(label)}</div><div style="${bodyStyle}">${body}</div>` +
    (caption ? `<div style="${MUTED};font-size:14px">${escapeHtml(caption)}</div>` : '') +
    `</div>`
  );
}

/** What must be read at a glance, such as a position or a number to call. */
export function figure(label: string, value: string, more: { caption?: string; url?: string } = {}): Block {
  const shown = more.url
    ? `<a href="${escapeHtml(more.url)}" style="color:#0C1424;text-decoration:none">${escapeHtml(value)}</a>`
    : escapeHtml(value);
  return {
    text: [`${label}: ${value.replaceAll('\n', ' ')}`, more.caption].filter(Boolean).join('\n'),
    html: card(label, shown, 'margin:4px 0;font-size:26px;font-weight:800;line-height:1.2', more.caption),
  };
}

/** Someone's own words, set apart so that they cannot pass for ours. */
export function quotation(label: string, words: string): Block {
  return {
    text: `${label}:\n${words.replace(/^/gm, '> ')}`,
    html: card(label, escapeHtml(words), 'font-weight:600'),
  };
}

/** Labels and values. A row with no value is left out. */
export function rows(entries: [label: string, value: string | null | undefined][]): Block {
  const filled = entries.filter((entry): entry is [string, string] => Boolean(entry[1]));
  const lines = filled.map(
    ([label, value]) =>
      `<tr><td style="${CELL};padding-right:12px;white-space:nowrap;${MUTED}">${escapeHtml(label)}</td>` +
      `<td style="${CELL};text-align:right;font-weight:600">${escapeHtml(value).replace(' UTC)', '&nbsp;UTC)')}</td></tr>`,
  );
  return {
    text: filled.map(([label, value]) => `${label}: ${value}`).join('\n'),
    html: `<table width="100%" style="margin:0 0 16px;border-collapse:collapse;font-size:15px">${lines.join('')}</table>`,
  };
}

export function button(label: string, url: string | null): Block | null {
  if (!url) return null;
  const style = `display:block;margin:0 0 16px;padding:14px;border-radius:14px;background:${TONES.plain};color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none`;
  return {
    text: `${label}: ${url}`,
    html: `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a>`,
  };
}

export interface MailDraft {
  language: Language;
  tone: Tone;
  subject: string;
  /** By default, the subject. */
  heading?: string;
  /** Goes over the heading, after our name. */
  topic?: string;
  blocks: (Block | null | undefined | false | '')[];
}

export function layOutMail({
  language,
  tone,
  subject,
  heading = subject,
  topic,
  blocks,
}: MailDraft): MailContent {
  const parts = blocks.filter((block): block is Block => Boolean(block));
  return {
    // A mail reader would decode a name that begins with "=?" into other words.
    subject: subject.replace(/\s+/g, ' ').replaceAll('=?', '= ?'),
    text: [subject, ...parts.map(({ text }) => text), `-- \n${DISCLAIMER[language]}\n`].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:16px;background:#FFFFFF">
<div style="max-width:560px;margin:0 auto;color:#0C1424;font:16px/1.5 Inter,Helvetica,Arial,sans-serif;word-break:break-word">
<div style="margin:0 0 16px;padding:20px;border-radius:16px;background:${TONES[tone]};color:${tone === 'warning' ? '#0C1424' : '#FFFFFF'}">
<div style="font-size:14px;font-weight:700">Vigiamar${topic ? ` · ${escapeHtml(topic)}` : ''}</div>
<h1 style="margin:4px 0 0;font-size:24px;font-weight:800;line-height:1.2">${escapeHtml(heading)}</h1></div>
${parts.map(({ html }) => html).join('\n')}
<p style="margin:0;${MUTED};font-size:13px">${DISCLAIMER[language]}</p>
</div></body></html>`,
  };
}
