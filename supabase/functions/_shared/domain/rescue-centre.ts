import { z } from 'zod';

import { latLonSchema } from './geo.ts';

/** A GeoJSON MultiPolygon's coordinates: polygons of closed rings of [lon, lat], none crossing 180°. */
const regionSchema = z.array(z.array(z.array(z.tuple([z.number(), z.number()]))));
export type Region = z.infer<typeof regionSchema>;

export const rescueCentreSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  /** The direct line, which works from any country. */
  phone: z.string().nullable(),
  phone_source: z.string().nullable(),
  /** For emergencies at sea. Like the general number, it works only on the country's own networks. */
  emergency_number: z.string().nullable(),
  emergency_number_source: z.string().nullable(),
  general_number: z.string().nullable(),
  general_number_source: z.string().nullable(),
  vhf_channel: z.string(),
  region: regionSchema,
});
export type RescueCentre = z.infer<typeof rescueCentreSchema>;

/** The operator's directory. While it is empty, the bundled one holds. */
export const directorySchema = z.object({ version: z.string(), centres: z.array(rescueCentreSchema) });
export type Directory = z.infer<typeof directorySchema>;
export const EMPTY_DIRECTORY: Directory = { version: '', centres: [] };

/** The reply of `rescue_directory`, which has no update for a caller whose version is current. */
export const directoryReplySchema = z.object({ update: directorySchema.nullable() });

export const DISTRESS_CHANNEL = '16';
