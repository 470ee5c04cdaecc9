import 'leaflet/dist/leaflet.css';

import { type LatLng, map as createMap, type Map as LeafletMap } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { wrapLongitude } from '@domain/geo';

import { MAX_ZOOM, MIN_ZOOM, viewFrom } from './projection';
import type { SurfaceProps } from './types';
import { Pin } from './web/Pin';
import { AccuracyCircle, Area, Line, place } from './web/Shapes';
import { Tiles } from './web/Tiles';

/** Shapes are placed again only when the view has moved this many degrees east or west. */
const PLACEMENT_STEP = 30;

export function canShowSurface(): boolean {
  return true;
}

export function Surface({
  ref,
  size,
  opening,
  sources,
  markers,
  lines,
  areas,
  accuracy,
  interactive,
  onPress,
  onViewChange,
}: SurfaceProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  const [nearLon, setNearLon] = useState(opening.centre.lon);

  const press = useEffectEvent(({ lat, lng }: LatLng) => onPress?.({ lat, lon: wrapLongitude(lng) }));
  const settle = useEffectEvent(({ lat, lng }: LatLng, zoom: number) => {
    setNearLon(Math.round(lng / PLACEMENT_STEP) * PLACEMENT_STEP);
    onViewChange(viewFrom({ centre: { lat, lon: wrapLongitude(lng) }, zoom }, size));
  });

  useEffect(() => {
    if (!container.current) return;
    const created = createMap(container.current, {
      // A capture displaces vectors that are drawn as SVG, and would catch tiles half faded in.
      preferCanvas: true,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    });
    created
      .on('click', ({ latlng }) => press(latlng))
      .on('moveend', () => settle(created.getCenter(), created.getZoom()))
      .on('load', () => setMap(created))
      .setView([opening.centre.lat, opening.centre.lon], opening.zoom);
    return () => void created.remove();
  }, [opening]);

  useEffect(() => void map?.invalidateSize(), [map, size]);

  useImperativeHandle(ref, () => ({
    moveTo: ({ centre, zoom }) => map?.setView(place([centre], nearLon)[0], zoom, { animate: false }),
  }));

  return (
    <>
      <div ref={container} data-testid="chart-map" inert={!interactive} style={FILL} />
      {map && (
        <>
          {sources.map((source, level) => (
            <Tiles key={source.id} map={map} level={level} {...source} />
          ))}
          {accuracy && <AccuracyCircle map={map} nearLon={nearLon} {...accuracy} />}
          {areas.map((area) => (
            <Area key={area.id} map={map} nearLon={nearLon} {...area} />
          ))}
          {lines.map((line) => (
            <Line key={line.id} map={map} nearLon={nearLon} {...line} />
          ))}
          {markers.map((marker) => (
            <Pin key={marker.id} map={map} nearLon={nearLon} {...marker} />
          ))}
        </>
      )}
    </>
  );
}

const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;
