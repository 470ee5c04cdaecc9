import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CentreCard, useCallAdvice } from '@/features/centres';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Problem } from '@/shared/components/Problem';

import { useIncident } from '../hooks/useIncident';
import { useIncidentWords } from '../hooks/useIncidentWords';
import { Acknowledgement } from './Acknowledgement';
import { EndingActions } from './EndingActions';
import { DriftButtons, EarlierDrifts } from './IncidentDrifts';
import { IncidentFacts } from './IncidentFacts';
import { IncidentNotices } from './IncidentNotices';
import { IncidentPosition } from './IncidentPosition';
import { Panel } from './Panel';
import { PeopleTold } from './PeopleTold';
import { Timeline } from './Timeline';

interface Props {
  id: string;
  onBack?: () => void;
}

export function IncidentPanel({ id, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useIncidentWords();
  const { incident, detail, error, retry } = useIncident(id);
  const advice = useCallAdvice(incident?.fix ?? null);

  return (
    <Panel
      title={incident ? words.title(incident) : t('incident.untitled')}
      onBack={onBack}
      footer={incident && <EndingActions incident={incident} />}
    >
      {incident && (
        <>
          <IncidentPosition incident={incident} />
          <IncidentNotices incident={incident} />
          <Acknowledgement incident={incident} />
          <DriftButtons incidentId={id} />
          <IncidentFacts incident={incident} detail={detail} />
          <CentreCard remote advice={advice} />
        </>
      )}
      {error ? <Problem error={error} onRetry={retry} /> : !detail && <LoadingCards count={2} />}
      {detail && (
        <>
          <PeopleTold detail={detail} />
          <EarlierDrifts incidentId={id} />
          <Timeline events={detail.timeline} />
        </>
      )}
    </Panel>
  );
}
