import type { Contact } from '@domain/contacts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteForm } from '@/features/contacts';
import { CheckRow } from '@/shared/components/CheckRow';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';

interface Props {
  contacts: Contact[];
  /** Link ids. */
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function ContactChoice({ contacts, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(contacts.length === 0);

  function choose({ link_id }: Contact, wanted: boolean): void {
    const others = chosen.filter((id) => id !== link_id);
    onChange(wanted ? [...others, link_id] : others);
  }

  return (
    <>
      {contacts.length === 0 ? (
        <Notice tone="navy" icon={UserPlus} title={t('trip.contacts')} message={t('trip.firstContact')} />
      ) : (
        <RowGroup title={t('trip.contacts')}>
          {contacts.map((contact) => (
            <CheckRow
              key={contact.link_id}
              title={contact.name ?? contact.email}
              detail={contact.status === 'pending' ? t('trip.pendingContact') : contact.email}
              checked={chosen.includes(contact.link_id)}
              onChange={(wanted) => choose(contact, wanted)}
            />
          ))}
          {!adding && <Row icon={UserPlus} title={t('trip.addContact')} onPress={() => setAdding(true)} />}
        </RowGroup>
      )}
      {(adding || contacts.length === 0) && (
        <InviteForm
          onInvited={(contact) => {
            choose(contact, true);
            setAdding(false);
          }}
        />
      )}
    </>
  );
}
