import { isOpen } from '@domain/alert';
import { formatPhone } from '@domain/call-advice';
import type { ReceivedAlert } from '@domain/inbox';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallButton, CentreCard } from '@/features/centres';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { StatusPage } from '@/shared/components/StatusPage';
import { dial } from '@/shared/device/dialer';
import { useSiren } from '@/shared/hooks/useSiren';
import { useWording } from '@/shared/i18n/useWording';
import { useOwnFix } from '@/store/usePositionStore';

import { receivedHeadline } from '../headline';
import { useOpenAlert } from '../hooks/useReceivedAlert';
import { useWhomToCall } from '../hooks/useWhomToCall';
import { useIsUnseen } from '../tellings';
import { Whereabouts } from './Whereabouts';

interface Props {
  alert: ReceivedAlert;
  /** It came up by itself, perhaps on a phone that nobody is holding, so only a touch marks it opened. */
  unasked: boolean;
  /** Why it may be out of date. */
  stale: string | null;
}

export function IncomingAlert({ alert, unasked, stale }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const focused = useIsFocused();
  const own = useOwnFix(focused);
  const advice = useWhomToCall(alert.fix, alert.audience);
  const openAlert = useOpenAlert();
  const open = isOpen(alert.state);
  const alarming = useIsUnseen()(alert) && open;
  useSiren(focused && alarming);

  const see = useEffectEvent(() => openAlert(alert));
  useEffect(() => {
    if (!unasked) see();
    return navigation.addListener('beforeRemove', () => see());
  }, [navigation, unasked]);

  const test = alert.kind === 'test';
  const { mariner } = alert;
  const phone = mariner?.phone;
  return (
    <View style={styles.screen} onTouchEnd={() => openAlert(alert)}>
      <StatusPage
        headline={receivedHeadline(wording, alert)}
        prompt={
          alarming && (
            <Button large variant="light" label={t('inbox.seen')} onPress={() => openAlert(alert)} />
          )
        }
        onLeave={navigation.goBack}
      >
        {stale ? <Notice message={stale} /> : null}
        {(open || alert.audience === 'contact') && (
          <>
            {open && !test && <CallButton advice={advice} />}
            <Whereabouts alert={alert} own={own} />
            {(test || alert.state === 'closed') && <CallButton advice={advice} test={test} />}
            {alert.state !== 'cancelled' && <CentreCard remote advice={advice} test={test} />}
          </>
        )}
        {phone ? (
          <Button
            variant="secondary"
            icon={Phone}
            label={t('inbox.call', { name: mariner.name })}
            detail={formatPhone(phone)}
            onPress={() => void dial(phone)}
          />
        ) : null}
        {open && alert.audience === 'vessel' && <Notice tone="navy" message={t('inbox.assist')} />}
        {(test || !open) && <Button variant="outline" label={t('common.done')} onPress={navigation.goBack} />}
      </StatusPage>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
