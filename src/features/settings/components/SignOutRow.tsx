import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Problem } from '@/shared/components/Problem';
import { Row } from '@/shared/components/Row';

import { signOut } from '../service/sign-out';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const leave = useMutation({ mutationFn: signOut });
  const stay = (): void => {
    setAsking(false);
    leave.reset();
  };
  return (
    <>
      <Row icon={LogOut} title={t('settings.signOut.action')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={t('settings.signOut.title')} message={t('settings.signOut.message')} onCancel={stay}>
          <Problem error={leave.error} />
          <Button label={t('settings.signOut.confirm')} busy={leave.isPending} onPress={leave.mutate} />
        </Dialog>
      )}
    </>
  );
}
