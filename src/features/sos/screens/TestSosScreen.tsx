import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Page } from '@/shared/components/Page';
import { useSiren } from '@/shared/hooks/useSiren';
import type { ScreenProps } from '@/shared/navigation/routes';
import { showOwnAlert } from '@/shared/navigation/show-own-alert';
import { useSosStore } from '@/store/useSosStore';

import { Countdown } from '../components/Countdown';
import { SosButton } from '../components/SosButton';
import { TestIntro } from '../components/TestIntro';
import { TestResult } from '../components/TestResult';
import { sos } from '../service';

export function TestSosScreen({ navigation }: ScreenProps<'TestSos'>): ReactElement {
  const { t } = useTranslation();
  const countdown = useSosStore((state) => (state.countdown?.kind === 'test' ? state.countdown : null));
  const test = useSosStore((state) => state.test);
  useSiren(countdown !== null);

  // A test lasts for one run. One that still waits for a signal stays, with its banner on the tabs.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (test?.progress || test?.refusal) sos.dismiss(test.id);
      }),
    [navigation, test],
  );

  if (countdown) return <Countdown kind="test" deadline={countdown.deadline} />;

  function start(): void {
    if (!sos.pressTest()) navigation.dispatch(showOwnAlert({ kind: 'sos' }));
  }

  function footer(): ReactElement {
    if (!test) return <Button label={t('testSos.intro.start')} onPress={start} />;
    if (test.progress) return <Button label={t('common.done')} onPress={navigation.goBack} />;
    return <Button variant="outline" label={t('testSos.discard')} onPress={() => sos.dismiss(test.id)} />;
  }

  return (
    <Page title={t('testSos.name')} action={<SosButton small />} footer={footer()}>
      <Badge tone="info" label={t('progress.testTag')} />
      {test ? <TestResult test={test} /> : <TestIntro />}
    </Page>
  );
}
