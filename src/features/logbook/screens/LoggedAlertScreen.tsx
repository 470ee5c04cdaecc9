import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { closingWords } from '@/shared/i18n/progress-words';
import { useWording } from '@/shared/i18n/useWording';
import { useLogbookReading } from '@/shared/logbook';
import { AbsentEntry } from '@/shared/logbook/AbsentEntry';
import type { ScreenProps } from '@/shared/navigation/routes';
import { POLL_MS } from '@/shared/query';

import { AlertCard } from '../components/AlertCard';
import { AlertTimeline } from '../components/AlertTimeline';
import { useRefresh } from '../hooks/useRefresh';
import { alertLog } from '../service';

export function LoggedAlertScreen({ route }: ScreenProps<'LoggedAlert'>): ReactElement {
  const { id } = route.params;
  const { t, format } = useWording();
  const { data: alert, error } = useLogbookReading('alerts', id, (accountId) => alertLog.find(accountId, id));
  const refresh = useRefresh('alerts', useIsFocused(), { refetchInterval: alert?.ongoing && POLL_MS });
  if (!alert) return <AbsentEntry loading={alert === undefined} error={error} />;
  const { kind, fix, note, timeline } = alert;
  return (
    <Page title={t('logbook.alert.name')}>
      <AlertCard alert={alert}>
        {kind !== 'report' && (
          <Text variant="caption">
            {format.line(
              fix && t('logbook.alert.fixAt', { time: format.when(fix.at) }),
              format.battery(alert.battery_pct),
            )}
          </Text>
        )}
        {note ? <Text>{t('progress.quote', { words: note })}</Text> : null}
      </AlertCard>
      <Problem error={alert.refusal} />
      {alert.phase === 'closed' && <Notice tone="navy" message={closingWords({ t, format }, alert.ending)} />}
      {refresh.error && <Notice tone="neutral" icon={CloudOff} message={t('logbook.unchecked')} />}
      {timeline.length > 0 ? (
        <AlertTimeline alert={alert} />
      ) : (
        <Text variant="caption">{t('logbook.alert.noTimeline')}</Text>
      )}
    </Page>
  );
}
