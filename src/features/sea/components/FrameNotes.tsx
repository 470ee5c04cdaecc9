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

/** What the user must know before trusting the colours: how old they are, what is missing, and why. */
export function FrameNotes({ coloured, colours, contours, paused }: SeaLayers): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const explain = useExplain();
  const { shown, cutOff, loading, error } = colours;

  function gap(): string | null {
    if (paused) return t('sea.paused');
    if (shown?.whole) return shown.coverage === 'all' ? null : t(`sea.coverage.${shown.coverage}`);
    if (loading || !error) return null;
    return error instanceof ServerError && error.code === 'no_answer' ? t('sea.notSaved') : explain(error);
  }
  const missing = gap();
  const lacksDepth =
    coloured !== 'depth' && contours && !contours.loading && (contours.shown?.coverage ?? 'none') === 'none';

  return (
    <View role="status" style={styles.notes}>
      {(shown?.demo || contours?.shown?.demo) && <Badge solid tone="navy" label={t('sea.demo')} />}
      {contours && <Badge tone="navy" label={t(lacksDepth ? 'sea.noDepth' : 'sea.depthCaution')} />}
      {coloured === 'tide' && <Badge tone="navy" label={t('sea.datum')} />}
      {missing !== null && <Badge tone="warning" label={missing} />}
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

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, pointerEvents: 'none' },
});
