import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LapsedNotice } from '@/features/auth';
import { CallButton, useCallAdvice } from '@/features/centres';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { palette, space, touch } from '@/shared/theme';
import { type OwnAlert, phaseOf } from '@/store/own-alert';

import { useTestChecks } from '../hooks/useTestChecks';
import { ToldContactRow } from './ToldContactRow';

const MARKS = {
  passed: { icon: CircleCheck, iconColor: palette.green },
  waiting: { icon: Clock, iconColor: palette.muted },
  problem: { icon: TriangleAlert, iconColor: palette.ochre },
  unknown: { icon: CircleMinus, iconColor: palette.muted },
};

export function TestResult({ test }: { test: OwnAlert }): ReactElement {
  const { t } = useTranslation();
  const checks = useTestChecks(test);
  const advice = useCallAdvice(test.fix);

  function conclusion(): string {
    const phase = phaseOf(test);
    if (phase === 'queued' || phase === 'failed') return t(`testSos.verdict.${phase}`);
    const number = checks.filter(({ verdict }) => verdict === 'problem').length;
    if (number > 0) return number === 1 ? t('testSos.verdict.one') : t('testSos.verdict.many', { number });
    return t(`testSos.verdict.${checks.some(({ verdict }) => verdict === 'waiting') ? 'waiting' : 'passed'}`);
  }

  return (
    <>
      <Text variant="title" aria-live="polite">
        {conclusion()}
      </Text>
      <LapsedNotice />
      <RowGroup>
        {checks.map(({ title, verdict, detail, contact, remedy }) => {
          const button = remedy && <Button variant="link" {...remedy} style={styles.remedy} />;
          return contact ? (
            <ToldContactRow key={title} contact={contact} flagged={verdict === 'problem'} trailing={button} />
          ) : (
            <Row key={title} title={title} detail={detail} trailing={button} {...MARKS[verdict]} />
          );
        })}
      </RowGroup>
      <Text variant="label" color={palette.muted}>
        {t('testSos.wouldCall')}
      </Text>
      <CallButton advice={advice} test />
    </>
  );
}

const styles = StyleSheet.create({
  remedy: { minWidth: touch.regular, maxWidth: '45%', paddingHorizontal: 0, marginRight: -space.sm },
});
