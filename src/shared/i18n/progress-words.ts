import type { AlertProgress } from '@domain/alert';
import type { TFunction } from 'i18next';

import type { Format } from './format';

export interface Wording {
  t: TFunction;
  format: Format;
}

export function sentences(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Who closed an alert and why, so that "closed" is not read as "safe". */
export function closingWords({ t, format }: Wording, ending: AlertProgress['ending']): string {
  if (!ending) return t('progress.notSafe');
  const { operator_name: name, reason, note } = ending;
  const time = format.when(ending.at);
  return sentences(
    name ? t('progress.closedBy', { time, name }) : t('progress.closed', { time }),
    reason && t(`progress.reason.${reason}`),
    note && t('progress.quote', { words: note }),
    reason !== 'rescued' && reason !== 'false_alarm' && t('progress.notSafe'),
  );
}

/** `Raised 05:42 · Received 05:44` */
export function raisedAndReceived(
  { t, format }: Wording,
  raisedAt: number | string,
  receivedAt: string | undefined,
): string {
  return format.line(
    t('progress.raised', { time: format.when(raisedAt) }),
    receivedAt && t('progress.received', { time: format.when(receivedAt) }),
  );
}
