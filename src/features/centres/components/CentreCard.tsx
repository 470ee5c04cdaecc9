import Phone from 'lucide-react-native/icons/phone';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Siren from 'lucide-react-native/icons/siren';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CallAdvice, formatPhone } from '@domain/call-advice';

import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { palette } from '@/shared/theme';

import { useCall } from '../hooks/useCall';

interface Props {
  advice: CallAdvice;
  /** Shows the numbers and does not dial. */
  test?: boolean;
  /** The advice is for someone else's position, not the reader's. */
  remote?: boolean;
}

export function CentreCard({ advice, test = false, remote = false }: Props): ReactElement {
  const { centre, inRegion, generalNumber, vhfChannel } = advice;
  const { t } = useTranslation();
  const { call, notice } = useCall(test);

  function dialling(number: string | null): Partial<ComponentProps<typeof Row>> {
    return number ? { onPress: () => call(number), trailing: <Phone size={22} color={palette.blue} /> } : {};
  }

  const suggested = remote ? 'centres.suggestedThere' : 'centres.suggested';
  const radio = t('centres.vhf', { channel: vhfChannel });
  const reach = centre?.phone ? `${radio} · ${formatPhone(centre.phone).replaceAll(' ', '\u00a0')}` : radio;
  return (
    <>
      <RowGroup>
        {centre ? (
          <Row
            icon={RadioTower}
            title={centre.name}
            detail={`${reach}\n${t(inRegion ? suggested : 'centres.nearest')}`}
            {...dialling(centre.phone)}
          />
        ) : (
          <Row icon={RadioTower} title={radio} detail={t('centres.noCentre')} />
        )}
        {generalNumber !== null && (
          <Row
            icon={Siren}
            title={t('centres.general', { number: formatPhone(generalNumber) })}
            {...dialling(generalNumber)}
          />
        )}
      </RowGroup>
      {notice && <Notice {...notice} />}
    </>
  );
}
