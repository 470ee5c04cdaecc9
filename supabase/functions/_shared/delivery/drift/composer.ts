import { DRIFT_WORDS } from '../../domain/drift-words.ts';
import { formatPosition } from '../../domain/notation.ts';
import type { Composer } from '../notice.ts';
import { sceneFormat } from '../scene.ts';
import { readShare } from './share.ts';

/** A push holds 4 kB, which the longest message could fill alone. */
const QUOTED_CHARACTERS = 280;

function quote(message: string): string {
  const kept = Array.from(message).slice(0, QUOTED_CHARACTERS).join('');
  return `“${kept}${kept === message ? '' : '…'}”`;
}

export const driftComposer: Composer = {
  push(notice) {
    const { drift, message, title, path } = readShare(notice);
    const where = formatPosition({ lat: drift.start_lat, lon: drift.start_lon });
    const when = sceneFormat(notice.recipient).time(drift.start_at);
    const start = `${DRIFT_WORDS[notice.recipient.language].start}: ${where} · ${when}`;
    return { title, body: message ? `${quote(message)}\n${start}` : start, channel: 'updates', path };
  },

  // The drawing code loads only now, so that no SOS waits for it on a cold start.
  mail: async (notice) => (await import('./mail.ts')).driftMail(notice),
};
