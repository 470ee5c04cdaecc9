import { LIMITS } from '@domain/limits';
import { characterCount } from '@domain/wire';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chart, type ChartHandle } from '@/shared/chart';
import { Button } from '@/shared/components/Button';
import { Chips } from '@/shared/components/Chips';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { IconButton } from '@/shared/components/IconButton';
import { Page } from '@/shared/components/Page';
import { PositionField } from '@/shared/components/PositionField';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useWording } from '@/shared/i18n/useWording';
import type { ScreenProps } from '@/shared/navigation/routes';
import { radius, space } from '@/shared/theme';

import { SosButton } from '../components/SosButton';
import { useBestFix } from '../hooks/useBestFix';
import { useReportForm } from '../hooks/useReportForm';
import { sos } from '../service';

const TARGETS = ['person', 'vessel'] as const;

export function ReportDangerScreen({ navigation }: ScreenProps<'ReportDanger'>): ReactElement {
  const { t, format } = useWording();
  const chart = useRef<ChartHandle>(null);
  const own = useBestFix(null);
  const { form, point, chosen, choose, targetType, note } = useReportForm(own);
  const [reportId, setReportId] = useState<string>();
  useEffect(() => {
    if (reportId) navigation.replace('Report', { id: reportId });
  }, [navigation, reportId]);

  const sourceFix = chosen ? null : own;
  const send = form.handleSubmit((report) => setReportId(sos.report({ ...report, sourceFix })));
  const count = t('report.count', { used: characterCount(note.trim()), limit: LIMITS.noteCharacters });

  return (
    <Page
      title={t('report.name')}
      action={<SosButton small />}
      footer={
        <Button large icon={Send} label={t('report.send')} busy={reportId !== undefined} onPress={send} />
      }
    >
      <DiscardGuard unsaved={note.trim() !== '' && !reportId} />
      <Text variant="caption">{t('report.purpose')}</Text>
      <View style={styles.chart}>
        <Chart
          ref={chart}
          accessibilityLabel={t('report.chart')}
          own={own}
          markers={point ? [{ id: 'danger', kind: 'report', position: point }] : []}
          onPress={choose}
        />
        {own && (
          <View style={styles.corner}>
            <IconButton
              floating
              icon={LocateFixed}
              label={t('report.useOwn')}
              onPress={() => {
                form.resetField('position');
                chart.current?.centreOn(own);
              }}
            />
          </View>
        )}
      </View>
      <PositionField control={form.control} name="position" label={t('report.where')} />
      {own && !chosen && (
        <Text variant="caption">{t('report.ownPosition', { age: format.age(own.ageMs) })}</Text>
      )}
      <Chips
        label={t('report.who')}
        options={TARGETS.map((value) => ({ value, label: t(`report.target.${value}`) }))}
        value={targetType}
        onChange={(value) => form.setValue('targetType', value)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('report.note')}
        hint={count}
        invalid={count}
        multiline
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 200, overflow: 'hidden', borderRadius: radius.card },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
