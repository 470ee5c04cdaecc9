import { formatPosition } from '@domain/notation';
import type { ReactElement } from 'react';

import { LapsedNotice } from '@/features/auth';
import { CallButton, CentreCard, useCallAdvice } from '@/features/centres';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Problem } from '@/shared/components/Problem';
import { StatusPage } from '@/shared/components/StatusPage';
import { Text } from '@/shared/components/Text';
import { raisedAndReceived } from '@/shared/i18n/progress-words';
import { useWording } from '@/shared/i18n/useWording';
import type { OwnAlert } from '@/store/own-alert';

import { useAlertStatus } from '../hooks/useAlertStatus';
import { useHeadline } from '../hooks/useHeadline';
import { sos } from '../service';
import { WhoWasTold } from './WhoWasTold';

interface Props {
  alert: OwnAlert;
  onLeave: () => void;
}

export function ReportStatus({ alert, onLeave }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const headline = useHeadline()(alert);
  const status = useAlertStatus(alert);
  const advice = useCallAdvice(alert.fix);
  const { id, fix, report, progress, refusal } = alert;

  return (
    <StatusPage headline={headline} onLeave={onLeave}>
      <LapsedNotice />
      {refusal && <Button large label={t('common.retry')} onPress={() => sos.retry(id)} />}
      <Card>
        <Text variant="heading">{t(`report.inDanger.${report?.targetType ?? 'person'}`)}</Text>
        {fix && (
          <Text variant="strong" selectable>
            {formatPosition(fix)}
          </Text>
        )}
        {report?.note ? <Text>{report.note}</Text> : null}
        <Text variant="caption">
          {raisedAndReceived(wording, progress?.raised_at ?? alert.raisedAt, progress?.received_at)}
        </Text>
      </Card>
      <CallButton advice={advice} />
      <CentreCard remote advice={advice} />
      {status.error && <Problem error={status.error} />}
      {status.data && <WhoWasTold status={status.data} />}
      {(progress || refusal) && (
        <Button
          variant="outline"
          label={t(refusal ? 'report.discard' : 'report.putAway')}
          onPress={() => sos.dismiss(id)}
        />
      )}
    </StatusPage>
  );
}
