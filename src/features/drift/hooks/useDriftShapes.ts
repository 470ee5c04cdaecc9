import type { DriftRun } from '@domain/drift';
import { lineUntil, markedPoints, searchPointAt } from '@domain/drift-course';
import { areaAt } from '@domain/drift-days';

import type { ChartArea, ChartLine, ChartMarker, ChartProps } from '@/shared/chart';

interface DriftShapes {
  markers: ChartMarker[];
  lines: ChartLine[];
  areas: ChartArea[];
  fit?: ChartProps['fit'];
}

/** The whole drift for a chart or, given a time, the line so far and that hour's search area. */
export function useDriftShapes(drift: DriftRun | undefined, time?: number): DriftShapes {
  if (!drift) return { markers: [], lines: [], areas: [] };
  const path = lineUntil(drift, time ?? Infinity);
  const [start, ...later] = markedPoints(drift);
  const markers: ChartMarker[] = [
    { id: 'drift-start', kind: 'incident', position: start },
    ...later
      .filter(({ t }) => Date.parse(t) <= (time ?? Infinity))
      .map((position, at): ChartMarker => ({ id: `drift-mark-${at}`, kind: 'time', position })),
  ];
  if (time !== undefined)
    markers.push({ id: 'drift-now', kind: 'time', position: searchPointAt(drift, time), selected: true });
  return {
    markers,
    lines: path.length > 1 ? [{ id: 'drift', kind: 'drift', points: path }] : [],
    areas: [{ id: 'drift', points: time === undefined ? drift.search_area : areaAt(drift, time).ring }],
    fit: { key: drift.id, points: drift.search_area },
  };
}
