import { palette } from '@/shared/theme';

import type { ChartLine, ChartMarker } from './types';

export interface ShapeLook {
  colour: string;
  width: number;
  dash?: number[];
  fill?: string;
}

export const SHAPE_LOOKS: Record<ChartLine['kind'] | 'area' | 'accuracy', ShapeLook> = {
  track: { colour: palette.blue, width: 3 },
  drift: { colour: palette.navy, width: 3.5 },
  bearing: { colour: palette.navy, width: 2, dash: [6, 6] },
  area: { colour: '#A86F00', width: 1.5, dash: [6, 5], fill: 'rgba(230, 170, 50, 0.22)' },
  accuracy: { colour: 'rgba(22, 104, 184, 0.45)', width: 1, fill: 'rgba(22, 104, 184, 0.12)' },
};

/** A marker of higher `rank` lies over the others. */
export const MARKER_LOOKS = {
  time: { rank: 1, size: 14, fill: palette.white, rim: palette.navy },
  ended: { rank: 1, size: 18, fill: palette.muted, rim: palette.white },
  attended: { rank: 2, size: 18, fill: palette.white, rim: palette.red },
  waypoint: { rank: 2, size: 18, fill: palette.navy, rim: palette.white },
  vessel: { rank: 3, size: 18, fill: palette.blue, rim: palette.white },
  own: { rank: 4, size: 20, fill: palette.blue, rim: palette.white },
  test: { rank: 5, size: 28, fill: palette.blue, rim: palette.white },
  report: { rank: 6, size: 26, fill: palette.amber, rim: palette.navy },
  incident: { rank: 7, size: 28, fill: palette.red, rim: palette.white },
} as const satisfies Record<ChartMarker['kind'], object>;

export function markerRank({ kind, selected }: ChartMarker): number {
  return MARKER_LOOKS[kind].rank + (selected ? MARKER_LOOKS.incident.rank : 0);
}
