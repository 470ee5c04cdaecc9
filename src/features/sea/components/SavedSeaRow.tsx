import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Problem } from '@/shared/components/Problem';
import { Row } from '@/shared/components/Row';
import { useFormat } from '@/shared/i18n/useFormat';

import { useSavedSea } from '../hooks/useSavedSea';
import { CACHE_LIMIT_BYTES } from '../service/tile-cache';

export function SavedSeaRow(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bytes, clearing } = useSavedSea();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const size =
    bytes === undefined
      ? t('common.loading')
      : t('sea.saved.size', {
          used: format.number(Math.ceil(bytes / 1e5) / 10, 1),
          limit: CACHE_LIMIT_BYTES / 1e6,
        });
  return (
    <>
      <Row
        icon={HardDrive}
        title={t('sea.saved.title')}
        detail={size}
        trailing={
          <Button
            variant="link"
            label={t('sea.saved.clear')}
            disabled={!bytes}
            onPress={() => setAsking(true)}
          />
        }
      />
      {asking && (
        <Dialog title={t('sea.saved.question')} message={t('sea.saved.consequence')} onCancel={close}>
          <Problem error={clearing.error} />
          <Button
            label={t('sea.saved.confirm')}
            busy={clearing.isPending}
            onPress={() => clearing.mutate(undefined, { onSuccess: close })}
          />
        </Dialog>
      )}
    </>
  );
}
