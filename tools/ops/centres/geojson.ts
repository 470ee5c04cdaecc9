import { z } from 'zod';

import { regionHolds } from '@domain/call-advice';
import type { RescueCentre } from '@domain/rescue-centre';

import { entrySchema } from './entry';

/** Every phone downloads the directory and searches it during an emergency. */
const MOST_POINTS = 50_000;

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()).min(1),
});
const namedSchema = z.object({ properties: z.object({ id: z.string().min(1) }) });

export function toGeoJson(centres: RescueCentre[]): string {
  const features = centres.map(({ id, name, country, region, ...rest }) => ({
    type: 'Feature',
    properties: { id, name, country, ...rest },
    geometry: region.length > 0 ? { type: 'MultiPolygon', coordinates: region } : null,
  }));
  // A line for each property, and one for each region.
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 2).replace(
    /(?<="coordinates": )\[[^}]*\]/g,
    (coordinates) => coordinates.replace(/\s/g, ''),
  );
}

function parse(file: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(file));
  } catch (cause) {
    throw new Error(`The file is not JSON in UTF-8: ${(cause as Error).message}.`);
  }
}

function readEntry(feature: unknown, earlier: Map<string, RescueCentre>): RescueCentre {
  const id = namedSchema.safeParse(feature).data?.properties.id;
  const refusal = (reason: string): Error =>
    new Error(`Entry ${earlier.size + 1}${id ? ` (${id})` : ''}: ${reason}.`);

  const { data: centre, error } = entrySchema.safeParse(feature);
  if (error) {
    const [{ path, message }] = error.issues;
    throw refusal(`${path.join('.').replace('properties.', '')} ${message}`.trim());
  }
  if (earlier.has(centre.id)) throw refusal('an earlier entry has the same id');
  if (
    !regionHolds(centre.region, centre) &&
    regionHolds(centre.region, { lat: centre.lon, lon: centre.lat })
  ) {
    throw refusal(
      'latitude and longitude are swapped, in lat and lon or in the region, whose points are [lon, lat]',
    );
  }
  return centre;
}

/** Throws one sentence, which names the first entry at fault. */
export function fromGeoJson(file: Uint8Array): RescueCentre[] {
  const collection = collectionSchema.safeParse(parse(file));
  if (!collection.success)
    throw new Error('The file must be a GeoJSON FeatureCollection with at least one centre.');

  const centres = new Map<string, RescueCentre>();
  let points = 0;
  for (const feature of collection.data.features) {
    const centre = readEntry(feature, centres);
    centres.set(centre.id, centre);
    points += 1 + centre.region.flat(2).length;
    if (points > MOST_POINTS) {
      throw new Error(
        `The directory passes its limit of ${MOST_POINTS} points at ${centre.id}: simplify the regions.`,
      );
    }
  }
  return [...centres.values()];
}
