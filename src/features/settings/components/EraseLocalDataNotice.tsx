import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';

import { useEraseLocalData } from '../hooks/useDeletion';

/**
 * For a `lapsed` session. The auth service rejects a deleted account's refresh token as it does a revoked one,
 * so the app cannot detect the deletion, and the user decides whether to erase the local data.
 */
export function EraseLocalDataNotice(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, error, isPending } = useEraseLocalData();
  return (
    <>
      <Notice
        tone="neutral"
        message={t('deletion.local.message')}
        action={{ label: t('deletion.local.action'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <Dialog
          title={t('deletion.local.question')}
          message={t('deletion.local.consequence')}
          onCancel={() => setIsConfirming(false)}
        >
          <Problem error={error} />
          <Button label={t('deletion.local.confirm')} icon={Trash} busy={isPending} onPress={mutate} />
        </Dialog>
      )}
    </>
  );
}
