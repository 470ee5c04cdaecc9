import { formatPhone } from '@domain/call-advice';
import type { Voyage } from '@domain/watch';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton, CentreCard } from '@/features/centres';
import { useWhomToCall } from '@/features/inbox';
import { Button } from '@/shared/components/Button';
import { dial } from '@/shared/device/dialer';

interface Props extends Voyage {
  /** Adds the big emergency button. */
  urgent?: boolean;
}

export function WhomToCall({ mariner: { name, phone }, trip, urgent }: Props): ReactElement {
  const { t } = useTranslation();
  const advice = useWhomToCall(trip.fix);
  return (
    <>
      {phone ? (
        <Button
          variant="secondary"
          icon={Phone}
          label={t('inbox.call', { name })}
          detail={formatPhone(phone)}
          onPress={() => void dial(phone)}
        />
      ) : null}
      {urgent && <CallButton advice={advice} />}
      <CentreCard advice={advice} />
    </>
  );
}
