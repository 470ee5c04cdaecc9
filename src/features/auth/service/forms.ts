import { emailSchema } from '@domain/contacts';
import { displayNameSchema } from '@domain/profile';
import { z } from 'zod';

const newPassword = z.string().min(8, 'weak_password').max(72, 'too_long');

/** As pasted from a mail, perhaps with spaces or a dash. Its length is a setting of the Supabase project. */
const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6,10}$/, 'invalid_code');

export const signInForm = z.object({ email: emailSchema, password: z.string().min(1, 'required') });
export const signUpForm = z.object({ name: displayNameSchema, email: emailSchema, password: newPassword });
export const codeForm = z.object({ code });
export const resetForm = z.object({ code, password: newPassword });
