import type { ToldContact } from '@domain/alert-status';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryRow } from '@/shared/components/DeliveryRow';

interface Props {
  contact: ToldContact;
  trailing?: ReactNode;
  flagged?: boolean;
}

export function ToldContactRow({ contact, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DeliveryRow
      title={contact.name ?? contact.email}
      delivery={contact.delivery}
      note={!contact.user_id && t('testSos.contacts.noAccount')}
      {...rest}
    />
  );
}
