import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';

import { deskActions, useDesk } from '../hooks/useDesk';
import { DriftFormPanel } from './DriftFormPanel';
import { DriftPanel } from './DriftPanel';
import { IncidentPanel } from './IncidentPanel';
import { SharePanel } from './SharePanel';

/** Each panel is keyed by its subject, so nothing typed for one can show under another. */
export function SidePane({ queueHidden }: { queueHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const panel = useDesk((desk) => desk.panel);
  const incidentId = useDesk((desk) => desk.incidentId);
  const driftId = useDesk((desk) => desk.driftId);

  if (panel === 'incident' && incidentId) {
    return (
      <IncidentPanel
        key={incidentId}
        id={incidentId}
        onBack={queueHidden ? deskActions.showNothing : undefined}
      />
    );
  }
  if (panel === 'driftForm') {
    return <DriftFormPanel key={driftId ?? incidentId} incidentId={incidentId} revisedId={driftId} />;
  }
  if (panel === 'drift' && driftId) return <DriftPanel key={driftId} id={driftId} incidentId={incidentId} />;
  if (panel === 'share' && driftId) return <SharePanel key={driftId} id={driftId} incidentId={incidentId} />;
  return <BlankState icon={LifeBuoy} title={t('desk.idle.title')} message={t('desk.idle.message')} />;
}
