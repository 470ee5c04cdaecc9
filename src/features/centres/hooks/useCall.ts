import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@domain/call-advice';

import { dial } from '@/shared/device/dialer';
import type { Tone } from '@/shared/theme';

interface Call {
  call: (number: string) => Promise<void>;
  /** Why the last press opened no dialer. */
  notice: { message: string; tone: Tone } | null;
}

export function useCall(test: boolean): Call {
  const { t } = useTranslation();
  const [undialled, setUndialled] = useState<string | null>(null);

  async function call(number: string): Promise<void> {
    const dialled = !test && (await dial(number));
    setUndialled(dialled ? null : formatPhone(number));
  }

  if (undialled === null) return { call, notice: null };
  const message = t(test ? 'centres.notInTest' : 'centres.cannotDial', { number: undialled });
  return { call, notice: { message, tone: test ? 'info' : 'warning' } };
}
