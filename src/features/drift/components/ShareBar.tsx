import type { DriftDetail } from '@domain/drift-share';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { palette, radius, space } from '@/shared/theme';

import { FILE_KINDS, useDriftFiles } from '../hooks/useDriftFiles';
import { Poster } from './Poster';

interface Props {
  drift: DriftDetail;
}

export function ShareBar({ drift }: Props): ReactElement {
  const { t } = useTranslation();
  const { share, stop, making, progress, poster, failed } = useDriftFiles(drift);
  const percent = Math.round(progress * 100);
  const status = t('drift.share.making', { percent });
  return (
    <>
      {failed && <Notice message={t('drift.share.failed')} />}
      {making === 'gif' && (
        <View style={styles.row}>
          <View
            accessible
            role="progressbar"
            aria-label={status}
            aria-valuenow={percent}
            style={styles.progress}
          >
            <Text variant="label">{status}</Text>
            <View style={styles.track}>
              <View style={[styles.track, styles.done, { width: `${percent}%` }]} />
            </View>
          </View>
          <IconButton icon={X} label={t('common.cancel')} onPress={stop} />
        </View>
      )}
      <View role="group" aria-label={t('drift.share.as')} style={styles.row}>
        {FILE_KINDS.map((kind) => (
          <Button
            key={kind}
            icon={Share2}
            label={kind.toUpperCase()}
            busy={making === kind}
            disabled={making !== undefined && making !== kind}
            onPress={() => share(kind)}
            style={styles.button}
          />
        ))}
      </View>
      {poster && <Poster drift={drift} order={poster} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
  progress: { flex: 1, gap: space.xs },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: palette.line },
  done: { backgroundColor: palette.blue },
});
