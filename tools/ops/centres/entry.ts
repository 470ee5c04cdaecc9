import { z } from 'zod';

import { DISTRESS_CHANNEL, type Region, type RescueCentre } from '@domain/rescue-centre';

const NUMBERS = ['phone', 'emergency_number', 'general_number'] as const;

// Map editors turn text of digits into numbers, and empty cells into '' or null.
const text = z.union([z.string(), z.number(), z.null()], 'is missing or is not text').transform((value) =>
  String(value ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim(),
);
const filled = text.refine((value) => value !== '', 'is empty');
const source = text.optional().transform((value) => value || null);

function telephone(pattern: RegExp, expected: string): z.ZodType<string | null> {
  return text
    .transform((value) => value.replace(/\(0\)|[\s().\p{Pd}]/gu, '').replace(/^00(?=\d{7})/, '+') || null)
    .refine((value) => value === null || pattern.test(value), `must be ${expected}, or null`);
}

function degrees(limit: number): z.ZodType<number> {
  return filled
    .transform((value) => Number(value.replace(',', '.').replace('−', '-')))
    .refine((value) => Math.abs(value) <= limit, `must be decimal degrees from -${limit} to ${limit}`);
}

const shortNumber = telephone(/^\+?\d{2,15}$/, 'one telephone number');

const propertiesSchema = z
  .object(
    {
      id: filled,
      name: filled,
      country: text.pipe(
        z
          .string()
          .toUpperCase()
          .regex(/^[A-Z]{2}$/, 'must be a two-letter code, such as ES'),
      ),
      lat: degrees(90),
      lon: degrees(180),
      phone: telephone(/^\+[1-9]\d{6,14}$/, 'one number with its country code, such as "+34 917 559 132"'),
      phone_source: source,
      emergency_number: shortNumber,
      emergency_number_source: source,
      general_number: shortNumber,
      general_number_source: source,
      vhf_channel: text
        .optional()
        .transform((value) => value || DISTRESS_CHANNEL)
        .refine((value) => /^\d{1,4}[AB]?$/.test(value), 'must be one channel, such as 16'),
    },
    'are missing',
  )
  .superRefine((centre, context) => {
    const given = NUMBERS.filter((field) => centre[field] !== null);
    if (given.length === 0) context.addIssue(`need at least one of ${NUMBERS.join(', ')}`);
    for (const field of given.filter((each) => !centre[`${each}_source`])) {
      context.addIssue({
        code: 'custom',
        path: [`${field}_source`],
        message: 'must say where the number is from',
      });
    }
  });

const pointSchema = z
  .array(z.number('must be a number'), 'must be [lon, lat]')
  .transform(([lon, lat]): [number, number] => [lon, lat])
  .refine(
    ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
    'must be [lon, lat] in WGS 84 degrees',
  );

const ringSchema = z
  .array(pointSchema)
  .min(4, 'needs at least four points')
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'must end at its first point')
  .refine(
    (ring) => !ring.some((point, at) => Math.abs(point?.[0] - ring[at - 1]?.[0]) > 180),
    'crosses 180°: split it there into two polygons',
  );

const geometrySchema = z
  .discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema) }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema)) }),
    ],
    'must be Polygon or MultiPolygon',
  )
  .transform((shape): Region => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates));

/** One GeoJSON feature. A centre with a null geometry is suggested only as the nearest. */
export const entrySchema = z
  .object({ properties: propertiesSchema, geometry: geometrySchema.nullable() }, 'it is not a feature')
  .transform(({ properties, geometry }): RescueCentre => ({ ...properties, region: geometry ?? [] }));
