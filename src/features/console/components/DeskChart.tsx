import { formatPosition } from '@domain/notation';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Route from 'lucide-react-native/icons/route';
import Scan from 'lucide-react-native/icons/scan';
import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chart, type ChartHandle, type ChartView, markersInSight } from '@/shared/chart';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { floatingShadow, palette, radius, space, touch } from '@/shared/theme';

import { deskActions, useDesk } from '../hooks/useDesk';
import { useDeskShapes } from '../hooks/useDeskShapes';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { useQueue, useWaiting } from '../hooks/useQueue';

/** The way to whatever else is sounding the alarm, from wherever the operator is. */
function WaitingCall(): ReactElement | null {
  const { t } = useTranslation();
  const words = useIncidentWords();
  const inHand = useDesk(({ panel, incidentId }) => panel === 'incident' && incidentId);
  const waiting = useWaiting().filter(({ id }) => id !== inHand);
  if (waiting.length === 0) return null;
  return (
    <Button
      variant="danger"
      icon={Siren}
      label={t('desk.goToWaiting', { name: words.title(waiting[0]) })}
      detail={waiting.length > 1 ? t('desk.moreWaiting', { more: waiting.length - 1 }) : undefined}
      style={styles.call}
      onPress={() => {
        deskActions.showWholeQueue();
        deskActions.showIncident(waiting[0].id);
      }}
    />
  );
}

export function DeskChart(): ReactElement {
  const { t } = useTranslation();
  const chart = useRef<ChartHandle>(null);
  const [view, setView] = useState<ChartView>();
  const { demo, unplaced, ...shapes } = useDeskShapes(view);
  const point = useDesk((desk) => desk.point);
  const inForm = useDesk(({ panel }) => panel === 'driftForm');
  const everyIncident = useQueue().data?.incidents.flatMap(({ fix }) => fix ?? []) ?? [];
  const subject = inForm && point ? [point] : shapes.fit.points;

  // A typed start can lie outside the view, where a typing error would go unnoticed.
  const revealPoint = useEffectEvent(() => {
    if (!point || !view) return;
    const isVisible = markersInSight([{ id: 'point', kind: 'waypoint', position: point }], view).length > 0;
    if (!isVisible) chart.current?.centreOn(point);
  });
  useEffect(() => revealPoint(), [point]);

  return (
    <>
      <Chart
        ref={chart}
        accessibilityLabel={t('desk.chart.label')}
        onPress={deskActions.mark}
        onViewChange={setView}
        {...shapes}
      />
      <View style={[styles.overlay, styles.top]}>
        <WaitingCall />
        {unplaced && <Badge solid tone="warning" label={t('desk.chart.unplaced')} />}
        {demo && <Badge solid tone="warning" label={t('desk.chart.demo')} />}
      </View>
      <View style={styles.tools}>
        {subject.length > 0 && (
          <IconButton
            floating
            icon={Crosshair}
            label={t('desk.chart.centre')}
            onPress={() => chart.current?.frame(subject)}
          />
        )}
        {everyIncident.length > 1 && (
          <IconButton
            floating
            icon={Scan}
            label={t('desk.chart.all')}
            onPress={() => chart.current?.frame(everyIncident)}
          />
        )}
      </View>
      {point && !inForm && (
        <View style={[styles.overlay, styles.bottom]}>
          <View style={styles.point}>
            <Text variant="strong" selectable>
              {formatPosition(point)}
            </Text>
            <Button
              icon={Route}
              label={t('rescueDrift.fromHere')}
              onPress={() => deskActions.startDrift(null, point)}
            />
            <IconButton icon={X} label={t('common.close')} onPress={() => deskActions.mark(null)} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: space.lg, gap: space.sm, pointerEvents: 'box-none' },
  top: { top: space.lg, right: touch.regular + space.xxl, alignItems: 'flex-start' },
  bottom: { bottom: space.xl, right: space.lg, alignItems: 'center' },
  tools: { position: 'absolute', top: space.lg, right: space.lg, gap: space.sm },
  call: { maxWidth: '100%', paddingHorizontal: space.lg, ...floatingShadow },
  point: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    ...floatingShadow,
  },
});
