import { formatLatitude, formatLongitude } from '@domain/notation';

import type { Wording } from '@/shared/i18n/progress-words';

import type { AgedFix } from './hooks/useBestFix';

/** An older fix is not read out as where the boat is now. */
export const CURRENT_FIX_MS = 120_000;

interface Facts {
  vesselName: string | null;
  fix: AgedFix | null;
  aboard: number | null;
}

/** The distress call and message, a line for each breath. What is not known stands in brackets. */
export function maydayScript({ t, format }: Wording, { vesselName, fix, aboard }: Facts): string[] {
  const vessel = vesselName ?? t('mayday.script.noVessel');

  function spoken(angle: string): string {
    const [degrees, minutes, side] = angle.split(/[°′] /) as [string, string, 'N' | 'S' | 'E' | 'W'];
    return t('mayday.script.angle', { degrees, minutes, side: t(`mayday.script.sides.${side}`) });
  }

  function position(): string {
    if (!fix) return t('mayday.script.noPosition');
    const lead =
      fix.ageMs > CURRENT_FIX_MS
        ? t('mayday.script.oldPosition', { age: format.age(fix.ageMs) })
        : t('mayday.script.position');
    return [lead, spoken(formatLatitude(fix.lat)), spoken(formatLongitude(fix.lon))].join('\n');
  }

  return [
    t('mayday.script.call'),
    t('mayday.script.thisIs', { vessel }),
    t('mayday.script.again', { vessel }),
    position(),
    t('mayday.script.nature'),
    t('mayday.script.help'),
    t('mayday.script.aboard', { aboard: aboard ?? t('mayday.script.noAboard') }),
    t('mayday.script.over'),
  ];
}
