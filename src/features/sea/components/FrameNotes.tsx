import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { useExplain } from '@/shared/i18n/useExplain';
import { useFormat } from '@/shared/i18n/useFormat';
import { ServerError } from '@/shared/supabase/server-error';
import { space } from '@/shared/theme';

import type { SeaLayers } from '../hooks/useSeaLayers';

/** How old the colours are, what is missing, and why. */
export function FrameNotes({ colours: { shown, cutOff, loading, error }, paused }: SeaLayers): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const explain = useExplain();

  function describeGap(): string | null {
    if (shown?.whole) return shown.coverage === 'all' ? null : t(`sea.coverage.${shown.coverage}`);
    if (paused) return t('sea.paused');
    if (loading || !error) return null;
    return error instanceof ServerError && error.code === 'no_answer' ? t('sea.notSaved') : explain(error);
  }
  const gap = describeGap();

  return (
    <View role="status" style={styles.notes}>
      {gap !== null && <Badge tone="warning" label={gap} />}
      {shown && cutOff && (
        <Badge
          solid
          tone="warning"
          icon={CloudOff}
          label={t('sea.dataFrom', { time: format.when(shown.fetchedAt) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.xs, pointerEvents: 'none' } });
