import { useNavigation } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { LapsedNotice } from '@/features/auth';
import { CallButton, CentreCard, useCallAdvice } from '@/features/centres';
import { Button } from '@/shared/components/Button';
import { HoldButton } from '@/shared/components/HoldButton';
import { Notice } from '@/shared/components/Notice';
import { PositionCard } from '@/shared/components/PositionCard';
import { StatusPage } from '@/shared/components/StatusPage';
import { haptics } from '@/shared/device/haptics';
import { raisedAndReceived, sentences } from '@/shared/i18n/progress-words';
import { useWording } from '@/shared/i18n/useWording';
import { space } from '@/shared/theme';
import { isLive, type OwnAlert, phaseOf } from '@/store/own-alert';
import { useSessionStore } from '@/store/useSessionStore';

import { useAlertStatus } from '../hooks/useAlertStatus';
import { useBestFix } from '../hooks/useBestFix';
import { useHeadline } from '../hooks/useHeadline';
import { useNoGoingBack } from '../hooks/useNoGoingBack';
import { sos } from '../service';
import { FixWarning } from './FixWarning';
import { WhoWasTold } from './WhoWasTold';
import { WithoutData } from './WithoutData';

interface Props {
  alert: OwnAlert;
  muted: boolean;
  onMute: (muted: boolean) => void;
  onLeave: () => void;
}

export function Emergency({ alert, muted, onMute, onLeave }: Props): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useNavigation();
  const headline = useHeadline()(alert);
  const status = useAlertStatus(alert);
  const fix = useBestFix(alert.fix);
  const advice = useCallAdvice(fix);
  const lapsed = useSessionStore((state) => state.status === 'lapsed');
  useNoGoingBack();

  const phase = phaseOf(alert);
  const live = isLive(alert);
  useEffect(() => {
    if (phase === 'sent' || phase === 'acknowledged') haptics.done();
  }, [phase]);

  const times = raisedAndReceived(
    wording,
    alert.progress?.raised_at ?? alert.raisedAt,
    alert.progress?.received_at,
  );
  const mute = {
    icon: muted ? VolumeX : Volume2,
    label: t(muted ? 'alarm.unmute' : 'alarm.mute'),
    onPress: () => onMute(!muted),
  };
  // Nobody can talk over the siren.
  const hushing = { style: styles.calls, onTouchEnd: () => onMute(true) };
  const unheard = !alert.progress || alert.progress.unanswered;
  const withoutData = live && (
    <View {...hushing}>
      <WithoutData fix={fix} number={advice.centre?.phone ?? advice.number} />
    </View>
  );
  const signIn = lapsed && (phase === 'queued' || phase === 'cancelling') && (
    <Button large label={t('auth.again.action')} onPress={() => navigation.navigate('SignInAgain')} />
  );

  return (
    <StatusPage headline={headline} action={live ? mute : undefined} prompt={signIn} onLeave={onLeave}>
      {!signIn && <LapsedNotice />}
      {live && !lapsed && status.isError && alert.progress && (
        <Notice
          message={sentences(
            t('progress.stale', { time: format.when(alert.progress.server_time) }),
            t('sos.outOfTouch'),
          )}
        />
      )}
      {!live && (
        <Button
          large
          variant="danger"
          label={t('sos.stillNeedHelp')}
          onPress={phase === 'closed' ? sos.stillNeedHelp : sos.press}
        />
      )}
      {(phase === 'closed' || phase === 'cancelled') && (
        <Button variant="outline" label={t('common.done')} onPress={() => sos.dismiss(alert.id)} />
      )}
      <PositionCard
        label={t('sos.yourPosition')}
        fix={fix}
        footnote={format.line(times, format.battery(alert.batteryPct))}
      />
      <View {...hushing}>
        <CallButton advice={advice} />
        {live && <FixWarning fix={fix} />}
        <CentreCard advice={advice} />
      </View>
      {unheard && withoutData}
      {live && (
        <HoldButton
          label={t('sos.safe.hold')}
          confirm={{
            title: t('sos.safe.question'),
            message: t('sos.safe.consequence'),
            label: t('sos.safe.confirm'),
          }}
          onHeld={sos.imSafe}
        />
      )}
      {/* Below the hold, so that rows which arrive do not move it from under a finger. */}
      {status.data && phase !== 'cancelling' && <WhoWasTold status={status.data} />}
      {!unheard && withoutData}
    </StatusPage>
  );
}

const styles = StyleSheet.create({
  calls: { gap: space.md },
});
