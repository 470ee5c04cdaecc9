import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isRefusal } from '@/shared/supabase/server-error';

import { errors } from './text/errors';

type Cause = keyof typeof errors.en;

/** Codes that mean the same to a user as one that has words. */
const SAME_AS: Record<string, Cause> = {
  signed_out: 'not_signed_in',
  email_exists: 'user_already_exists',
  user_not_found: 'otp_disabled',
  email_address_invalid: 'invalid_email',
  over_email_send_rate_limit: 'over_request_rate_limit',
};

const failureSchema = z.object({ code: z.string(), limit: z.number().nullish() }).catch({ code: '' });

export function isKnownCause(code: string): code is Cause {
  return Object.hasOwn(errors.en, code);
}

/** Turns any error, or a stored `{ code, limit }`, into a plain sentence. */
export function useExplain(): (failure: unknown) => string {
  const { t } = useTranslation();
  return (failure) => {
    const { code, limit } = failureSchema.parse(failure);
    const cause = isKnownCause(code)
      ? code
      : (SAME_AS[code] ?? (isRefusal(failure) ? 'refused' : 'unexpected'));
    return t(`errors.${cause}`, { limit });
  };
}
