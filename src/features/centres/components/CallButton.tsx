import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CallAdvice, formatPhone } from '@domain/call-advice';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

import { useCall } from '../hooks/useCall';

interface Props {
  advice: CallAdvice;
  /** Shows the number and does not dial. */
  test?: boolean;
}

export function CallButton({ advice: { kind, number }, test = false }: Props): ReactElement {
  const { t } = useTranslation();
  const { call, notice } = useCall(test);
  const shown = formatPhone(number);
  return (
    <>
      <Button
        large
        icon={Phone}
        label={t(`centres.call.${kind}`)}
        detail={test ? t('centres.testNumber', { number: shown }) : shown}
        onPress={() => call(number)}
      />
      {notice && <Notice {...notice} />}
    </>
  );
}
