import { isOpen } from '@domain/alert';
import type { Incident } from '@domain/console';
import { lineEnd } from '@domain/drift-course';

import { useDriftShapes } from '@/features/drift';
import {
  type ChartMarker,
  type ChartProps,
  type ChartView,
  getSurroundings,
  markersInSight,
} from '@/shared/chart';
import { useFormat } from '@/shared/i18n/useFormat';

import { sortVesselsByDistance } from '../service/sort-vessels';
import { deskActions, useDesk } from './useDesk';
import { useIncident } from './useIncident';
import { useIncidentWords } from './useIncidentWords';
import { useQueue } from './useQueue';
import { useRescueDrift, useRescueDrifts } from './useRescueDrifts';

/** Only the nearest vessels are labelled, since a fleet's labels would cover the drift. */
const MAX_VESSEL_LABELS = 6;

type DeskShapes = Required<Pick<ChartProps, 'markers' | 'lines' | 'areas' | 'fit'>> & {
  demo: boolean;
  /** The incident in hand has no position, so whatever the chart shows is not its scene. */
  unplaced: boolean;
};

function markerKind({ kind, state }: Incident, selected: boolean): ChartMarker['kind'] {
  if (!isOpen(state)) return 'ended';
  if (state === 'acknowledged' && !selected) return 'attended';
  return kind === 'report' ? 'report' : 'incident';
}

/** The queue's incidents in view, and of the one in hand its vessels and its drift. */
export function useDeskShapes(view: ChartView | undefined): DeskShapes {
  const format = useFormat();
  const words = useIncidentWords();
  const panel = useDesk((desk) => desk.panel);
  const incidentId = useDesk((desk) => desk.incidentId);
  const driftId = useDesk((desk) => desk.driftId);
  const point = useDesk((desk) => desk.point);
  const queue = useQueue().data?.incidents ?? [];
  const { incident, detail } = useIncident(incidentId);
  const latestId = useRescueDrifts(incidentId, panel === 'incident').data?.[0]?.id ?? null;
  const drift = useRescueDrift(panel === 'incident' ? latestId : driftId).data;
  const course = useDriftShapes(drift);

  function incidentMarker(each: Incident): ChartMarker[] {
    const { id, fix } = each;
    if (!fix) return [];
    const selected = id === incidentId;
    return [
      {
        id,
        kind: markerKind(each, selected),
        position: fix,
        selected,
        label: selected ? words.title(each) : undefined,
        // In the drift form a click means "start here", also on top of a marker.
        onPress: panel === 'driftForm' ? undefined : () => deskActions.showIncident(id),
      },
    ];
  }

  const others = queue.filter(({ id }) => id !== incidentId).flatMap(incidentMarker);
  const sortedVessels = detail ? sortVesselsByDistance(detail) : [];
  const vessels = sortedVessels.flatMap(({ user_id, name, vessel_name, fix }, index): ChartMarker[] => {
    const label = index < MAX_VESSEL_LABELS ? (vessel_name ?? name) : undefined;
    return fix ? [{ id: user_id, kind: 'vessel', position: fix, label }] : [];
  });
  const scene = [...(incident ? incidentMarker(incident) : []), ...vessels];
  // On this chart red is an incident, so a drift's start looks like its other hours.
  const hours = course.markers.map((marker, index, { length }): ChartMarker => ({
    ...marker,
    kind: 'time',
    label: drift && index === length - 1 ? format.when(lineEnd(drift).t) : undefined,
  }));
  const marked: ChartMarker[] = point ? [{ id: 'point', kind: 'waypoint', position: point }] : [];

  const framed = [
    ...(panel === null ? others : scene).map(({ position }) => position),
    ...(incident?.fix ? getSurroundings(incident.fix) : []),
    ...(course.fit?.points ?? []),
  ];
  return {
    markers: [...hours, ...(view ? markersInSight(others, view) : []), ...scene, ...marked],
    lines: course.lines,
    areas: course.areas,
    fit: {
      key: [incidentId, detail !== undefined, drift?.id].join(),
      points: panel === 'driftForm' ? [] : framed,
    },
    demo: drift?.demo ?? false,
    unplaced: incident?.fix === null,
  };
}
