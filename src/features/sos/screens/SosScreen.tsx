import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useSiren } from '@/shared/hooks/useSiren';
import type { ScreenProps } from '@/shared/navigation/routes';
import { isLive } from '@/store/own-alert';
import { useSosStore } from '@/store/useSosStore';

import { Countdown } from '../components/Countdown';
import { Emergency } from '../components/Emergency';
import { catchUpOn } from '../service/alert-status';

/** The real SOS: its countdown and then its emergency, under one unbroken siren. */
export function SosScreen({ navigation, route }: ScreenProps<'Sos'>): ReactElement | null {
  const countdown = useSosStore((state) => (state.countdown?.kind === 'sos' ? state.countdown : null));
  const emergency = useSosStore((state) => state.emergency);
  const focused = useIsFocused();
  // Coming back to an emergency does not start the siren again.
  const [mutedId, setMutedId] = useState(emergency?.id);
  const muted = mutedId === emergency?.id;
  if (!focused && !muted) setMutedId(emergency?.id);
  useSiren(countdown !== null || (emergency !== null && isLive(emergency) && !muted));

  const pushedId = route.params?.id;
  useEffect(() => {
    if (pushedId) catchUpOn(pushedId);
  }, [pushedId]);

  const over = focused && !countdown && !emergency;
  useEffect(() => {
    if (over) navigation.pop();
  }, [navigation, over]);

  if (countdown) return <Countdown kind="sos" deadline={countdown.deadline} />;
  if (!emergency) return null;
  return (
    <Emergency
      alert={emergency}
      muted={muted}
      onMute={(mute) => setMutedId(mute ? emergency.id : undefined)}
      onLeave={() => navigation.pop()}
    />
  );
}
