import type { Contact } from '@domain/contacts';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { IconButton } from '@/shared/components/IconButton';
import { Problem } from '@/shared/components/Problem';

import { useEndLink } from '../hooks/useContacts';

interface Props {
  contact: Contact;
  action: 'revoke' | 'leave';
}

export function EndLinkButton({ contact, action }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const end = useEndLink();
  const title = t(`contacts.${action}.title`, { name: contact.name ?? contact.email });
  return (
    <>
      <IconButton icon={UserMinus} label={title} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={title} message={t(`contacts.${action}.message`)} onCancel={() => setAsking(false)}>
          <Problem error={end.error} />
          <Button
            label={t(`contacts.${action}.confirm`)}
            busy={end.isPending}
            onPress={() => end.mutate(contact.link_id)}
          />
        </Dialog>
      )}
    </>
  );
}
