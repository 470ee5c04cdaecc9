import type { Incident } from '@domain/console';

import { plainText } from '@/shared/plain-text';

/** Those whose sender, vessel, owner or note has every word typed, or whose phone has the number typed. */
export function findIncidents(incidents: Incident[], typed: string): Incident[] {
  const words = plainText(typed).match(/[\p{L}\p{N}]+/gu);
  if (!words) return incidents;
  const number = words.join('').replace(/^00(?=\d)/, '');
  return incidents.filter(({ mariner, vessel_name, acknowledgement, note }) => {
    const known = plainText([mariner?.name, vessel_name, acknowledgement?.operator_name, note].join(' '));
    return words.every((word) => known.includes(word)) || mariner?.phone?.includes(number);
  });
}
