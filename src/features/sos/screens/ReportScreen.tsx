import { type ReactElement, useEffect } from 'react';

import type { ScreenProps } from '@/shared/navigation/routes';
import { useSosStore } from '@/store/useSosStore';

import { ReportStatus } from '../components/ReportStatus';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement | null {
  const report = useSosStore(({ reports }) => reports.find(({ id }) => id === route.params.id));
  const loaded = useSosStore((state) => state.loaded);
  const gone = loaded && !report;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);
  return report ? <ReportStatus alert={report} onLeave={navigation.goBack} /> : null;
}
