import type { LatLon } from '@domain/geo';
import type { Waypoint } from '@domain/waypoint';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  type ChartLine,
  type ChartMarker,
  type ChartProps,
  type ChartView,
  markersInSight,
} from '@/shared/chart';

import { useDestinationId } from './useDestination';
import { useWaypoints } from './useWaypoints';

/** Past this many, names would hide the chart, and a phone's map slows with each marker. */
const CROWD = 30;
const SPACING_IN_A_CROWD = 64;
const UNDER_CARDS = { top: 140, bottom: 170 };

interface WaypointShapes {
  markers: ChartMarker[];
  lines: ChartLine[];
  /** Takes the chart to the boat and its destination, clear of the cards that float on it. */
  framing: Pick<ChartProps, 'fit' | 'inset'> | undefined;
  destination: Waypoint | undefined;
  onViewChange: (view: ChartView) => void;
}

function thinned(markers: ChartMarker[], view: ChartView): ChartMarker[] {
  const inSight = markersInSight(markers, view);
  if (inSight.length <= CROWD) return inSight;
  return markersInSight(inSight, view, SPACING_IN_A_CROWD).map((marker) => ({ ...marker, label: undefined }));
}

/** The waypoints on the Map, and the line to the one being navigated to. */
export function useWaypointShapes(own: LatLon | null): WaypointShapes {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { waypoints } = useWaypoints();
  const destinationId = useDestinationId();
  const [view, onViewChange] = useState<ChartView>();

  const destination = waypoints?.find(({ id }) => id === destinationId);
  const toMarker = (waypoint: Waypoint): ChartMarker => ({
    id: waypoint.id,
    kind: 'waypoint',
    position: waypoint,
    label: waypoint.name,
    onPress: () => navigation.navigate('Waypoint', { id: waypoint.id }),
  });
  const others = (waypoints ?? []).filter(({ id }) => id !== destinationId).map(toMarker);
  const markers = view ? thinned(others, view) : [];
  const points = destination ? [...(own ? [own] : []), destination] : [];
  return {
    destination,
    onViewChange,
    markers: destination ? [...markers, { ...toMarker(destination), selected: true }] : markers,
    lines: points.length === 2 ? [{ id: 'passage', kind: 'bearing', points }] : [],
    framing: destination && {
      // A phone's map may miss a move made while another screen covers it.
      fit: { key: `${destination.id} ${points.length}`, points: focused ? points : [] },
      inset: UNDER_CARDS,
    },
  };
}
