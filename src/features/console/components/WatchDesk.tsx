import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette } from '@/shared/theme';

import { deskActions, useDesk } from '../hooks/useDesk';
import { useQueue } from '../hooks/useQueue';
import { useTabTitle } from '../hooks/useTabTitle';
import { useWatch } from '../hooks/useWatch';
import { DeskChart } from './DeskChart';
import { DeskHeader } from './DeskHeader';
import { FaultBanners } from './FaultBanners';
import { PaneGuard } from './PaneGuard';
import { QueuePane } from './QueuePane';
import { SidePane } from './SidePane';

/** Below this width the chart goes above the side panel, and below the next the queue takes turns with both. */
const THREE_COLUMNS = 1040;
const TWO_COLUMNS = 700;

export function WatchDesk(): ReactElement {
  const watch = useWatch();
  useTabTitle(watch.faults);
  const { width } = useWindowDimensions();
  const wide = width >= THREE_COLUMNS;
  const single = width < TWO_COLUMNS;
  const idle = useDesk(({ panel }) => panel === null);
  const firstId = useQueue().data?.incidents[0]?.id;

  useEffect(() => {
    if (idle && firstId && !single) deskActions.showIncident(firstId);
  }, [idle, firstId, single]);

  return (
    <View style={styles.desk}>
      <DeskHeader watch={watch} compact={!wide} />
      <FaultBanners watch={watch} />
      <View role="main" style={styles.row}>
        {(idle || !single) && (
          <View style={single ? styles.grow : styles.queue}>
            <PaneGuard>
              <QueuePane />
            </PaneGuard>
          </View>
        )}
        {!(idle && single) && (
          <View style={wide ? styles.row : styles.grow}>
            <View style={styles.grow}>
              <PaneGuard>
                <DeskChart />
              </PaneGuard>
            </View>
            <View style={wide ? styles.beside : styles.below}>
              <PaneGuard>
                <SidePane queueHidden={single} />
              </PaneGuard>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: palette.white },
  row: { flex: 1, flexDirection: 'row' },
  grow: { flex: 1 },
  queue: { width: '20%', minWidth: 296, maxWidth: 380 },
  beside: { width: '30%', minWidth: 384, maxWidth: 460 },
  below: { flex: 2 },
});
