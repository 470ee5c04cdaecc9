import type { Incident } from '@domain/console';

import { plainText } from '@/shared/plain-text';

/** What was typed, read as words and as part of a phone number. Null if it holds neither. */
export function searchTerms(typed: string): { words: string[]; digits: string } | null {
  const words = plainText(typed).match(/[\p{L}\p{N}]+/gu);
  return words && { words, digits: words.join('').replace(/^00(?=\d)/, '') };
}

/** Those whose sender, vessel, owner or note has every word typed, or whose phone has the number typed. */
export function findIncidents(incidents: Incident[], typed: string): Incident[] {
  const terms = searchTerms(typed);
  if (!terms) return incidents;
  return incidents.filter(({ mariner, vessel_name, acknowledgement, note }) => {
    const known = plainText([mariner?.name, vessel_name, acknowledgement?.operator_name, note].join(' '));
    return terms.words.every((word) => known.includes(word)) || mariner?.phone?.includes(terms.digits);
  });
}
