import { z } from 'zod';

import { deliverySchema } from './delivery.ts';
import { idSchema, instantSchema } from './wire.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'invalid_email')
  .regex(z.regexes.email, 'invalid_email');

export const inviteFormSchema = z.object({ email: emailSchema });

/** The other person of a link. A pending one has only an address. */
export const contactSchema = z.object({
  link_id: idSchema,
  status: z.enum(['pending', 'active']),
  user_id: idSchema.nullable(),
  email: z.string(),
  name: z.string().nullable(),
  created_at: instantSchema,
});
export type Contact = z.infer<typeof contactSchema>;

export const contactListSchema = z.object({
  /** The people who are told when the reader is in trouble, each with the state of their invitation. */
  contacts: z.array(contactSchema.extend({ invitation: deliverySchema.nullable() })),
  /** The mariners who have the reader as a contact. */
  mariners: z.array(
    contactSchema.extend({ phone: z.string().nullable(), vessel_name: z.string().nullable() }),
  ),
});
export type ContactList = z.infer<typeof contactListSchema>;
