import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette, space } from '@/shared/theme';

import { deskActions, useDesk } from '../hooks/useDesk';
import { useQueue } from '../hooks/useQueue';
import { ClosedIncidents } from './ClosedIncidents';
import { OpenIncidents } from './OpenIncidents';

export function QueuePane(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useDesk((desk) => desk.list);
  const other = list === 'open' ? 'closed' : 'open';
  const count = useQueue().data?.incidents.length;
  return (
    <View role="region" aria-label={t(`desk.${list}.title`)} style={styles.pane}>
      <Text variant="heading" role="heading" style={styles.title}>
        {format.line(t(`desk.${list}.title`), list === 'open' && count?.toString())}
      </Text>
      {list === 'open' ? <OpenIncidents /> : <ClosedIncidents />}
      <View style={styles.footer}>
        <Button
          variant="secondary"
          icon={Route}
          label={t('drift.form.title')}
          onPress={() => deskActions.startDrift(null)}
        />
        <Button
          variant="outline"
          icon={other === 'open' ? Inbox : Archive}
          label={t(`desk.${other}.title`)}
          onPress={() => deskActions.showList(other)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  title: { padding: space.lg, paddingBottom: space.md },
  footer: {
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
});
