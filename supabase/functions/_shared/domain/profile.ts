import { z } from 'zod';

import { planSchema } from './entitlement.ts';
import { languageSchema } from './language.ts';
import { LIMITS } from './limits.ts';
import { idSchema, instantSchema, textSchema } from './wire.ts';

export const TRIP_INTERVALS_S = [15, 60, 300, 900] as const;
export const tripIntervalSchema = z.literal(TRIP_INTERVALS_S);
export type TripInterval = z.infer<typeof tripIntervalSchema>;

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  display_name: z.string(),
  language: languageSchema,
  time_zone: z.string(),
  phone: z.string().nullable(),
  vessel_name: z.string().nullable(),
  default_interval_s: tripIntervalSchema,
  role: z.enum(['mariner', 'operator']),
  plan: planSchema,
  plan_expires_at: instantSchema.nullable(),
  trial_ends_at: instantSchema,
  disclaimer_accepted_at: instantSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

// The error messages of form rules are keys for the app to translate.
export const displayNameSchema = textSchema(LIMITS.nameCharacters).min(1, 'required');

/** A number as people type it, reduced to what a dialer takes. It may be empty. */
export const phoneSchema = z
  .string()
  .overwrite((typed) => typed.replace(/\(0\)|[\s./()\u2010-\u2015\u202a-\u202e-]/g, '').replace(/^00/, '+'))
  .regex(/^(\+?\d{6,15})?$/, 'invalid_phone');

export const profileFormSchema = z.object({
  display_name: displayNameSchema,
  phone: phoneSchema,
  vessel_name: textSchema(LIMITS.nameCharacters),
});

/** The argument of `update_profile`. An empty phone or vessel name clears it. */
export type ProfileChanges = Partial<
  Pick<Profile, 'display_name' | 'phone' | 'vessel_name' | 'language' | 'time_zone' | 'default_interval_s'>
>;

/** The user metadata of a sign-up, from which the profile is made. */
export type SignUpMetadata = Pick<Profile, 'display_name' | 'language' | 'time_zone'>;
