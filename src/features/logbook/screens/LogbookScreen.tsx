import type { Section } from '@domain/logbook';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chips } from '@/shared/components/Chips';
import { Page } from '@/shared/components/Page';
import { space } from '@/shared/theme';

import { AlertList } from '../components/AlertList';
import { TripList } from '../components/TripList';
import { WaypointList } from '../components/WaypointList';

const SECTIONS: Section[] = ['trips', 'alerts', 'waypoints'];

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('trips');
  return (
    <Page tab fill title={t('common.tabs.logbook')}>
      <View style={styles.sections}>
        <Chips
          hideLabel
          label={t('logbook.section')}
          options={SECTIONS.map((value) => ({ value, label: t(`logbook.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'trips' && <TripList />}
      {section === 'alerts' && <AlertList />}
      {section === 'waypoints' && <WaypointList />}
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
