import { formatPhone } from '@domain/call-advice';
import { isWorrying, type Voyage } from '@domain/watch';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton, CentreCard } from '@/features/centres';
import { useWhomToCall } from '@/features/inbox';
import { Button } from '@/shared/components/Button';
import { dial } from '@/shared/device/dialer';

/** The mariner first. The rescue centre is always at hand, and gets the big button once there is cause to worry. */
export function WhomToCall({ mariner: { name, phone }, trip }: Voyage): ReactElement {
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
      {isWorrying(trip) && <CallButton advice={advice} />}
      <CentreCard advice={advice} />
    </>
  );
}
