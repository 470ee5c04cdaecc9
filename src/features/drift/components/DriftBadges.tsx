import type { RescueNote } from '@domain/drift-share';
import { DEMO_MARK } from '@domain/drift-words';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { space } from '@/shared/theme';

interface Props {
  drift: { demo: boolean; notes?: RescueNote[] };
  /** More badges for the same row. */
  children?: ReactNode;
}

export function DriftBadges({ drift: { demo, notes = [] }, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!demo && notes.length === 0) return null;
  return (
    <View style={styles.badges}>
      {notes.length > 0 && <Badge tone="info" icon={LifeBuoy} label={t('drift.fromRescue')} />}
      {demo && <Badge solid tone="warning" icon={FlaskConical} label={DEMO_MARK} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
