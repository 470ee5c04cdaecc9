import { z } from 'zod';

import { healthSchema } from './health.ts';

export const databaseCheckupSchema = z.object({
  /** The versions that have been applied. */
  migrations: z.array(z.string()),
  health: healthSchema,
  schedule_lacks: z.array(z.enum(['job', 'project_url', 'sweep_secret'])),
  operators: z.number(),
  /** None while the bundled directory is in force. */
  own_centres: z.number(),
});
export type DatabaseCheckup = z.infer<typeof databaseCheckupSchema>;

/** Every secret that a full service needs. Billing's is optional. */
export const FUNCTION_SECRETS = [
  'SWEEP_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'PUSH_GATEWAY_URL',
  'PUSH_GATEWAY_SECRET',
  'PUSH_IOS_TOPIC',
  'APP_URL',
] as const;

/** The checkup function's reply. It names secrets and never quotes one. */
export const functionsCheckupSchema = z.object({
  unset: z.array(z.string()),
  database: z.boolean(),
  mail: z.enum(['ok', 'unset', 'bad_url', 'login_refused', 'unreachable']),
  push: z.enum(['ok', 'unset', 'secret_refused', 'unprotected', 'not_gorush', 'unreachable']),
  billing: z.enum(['ok', 'unset', 'bad_secret']),
});
export type FunctionsCheckup = z.infer<typeof functionsCheckupSchema>;
