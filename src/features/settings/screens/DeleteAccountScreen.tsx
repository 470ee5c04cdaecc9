import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LapsedNotice } from '@/features/auth';
import { useSubscription } from '@/features/plans';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useSessionStore } from '@/store/useSessionStore';

import { EraseLocalDataNotice } from '../components/EraseLocalDataNotice';
import { useDeletion } from '../hooks/useDeletion';

const CONSEQUENCES = [
  ['removed', Trash],
  ['contacts', Users],
  ['kept', Archive],
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useSessionStore(({ account }) => account?.email);
  const isSessionLapsed = useSessionStore(({ status }) => status === 'lapsed');
  const subscription = useSubscription().data;
  const [asking, setAsking] = useState(false);
  const { mutate, error, isPending } = useDeletion();
  const confirm = (): void => {
    setAsking(false);
    mutate();
  };
  return (
    <Page
      title={t('deletion.title')}
      footer={
        <>
          <Problem error={error} />
          <Button label={t('deletion.action')} busy={isPending} onPress={() => setAsking(true)} />
        </>
      }
    >
      <LapsedNotice />
      {isSessionLapsed && <EraseLocalDataNotice />}
      {subscription && subscription.status !== 'canceled' && <Notice message={t('deletion.subscription')} />}
      <RowGroup>
        {CONSEQUENCES.map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`deletion.${name}.title`)}
            detail={t(`deletion.${name}.detail`)}
          />
        ))}
      </RowGroup>
      {asking && (
        <Dialog
          title={t('deletion.question')}
          message={t('deletion.final', { email })}
          onCancel={() => setAsking(false)}
        >
          <Button label={t('deletion.confirm')} icon={Trash} onPress={confirm} />
        </Dialog>
      )}
    </Page>
  );
}
