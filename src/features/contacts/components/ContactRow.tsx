import type { ContactList } from '@domain/contacts';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/shared/components/Row';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette } from '@/shared/theme';

import { EndLinkButton } from './EndLinkButton';

interface Props {
  contact: ContactList['contacts'][number];
}

export function ContactRow({ contact }: Props): ReactElement {
  const { t } = useTranslation();
  const { line } = useFormat();
  const trailing = <EndLinkButton contact={contact} action="revoke" />;
  if (contact.status === 'active') {
    return (
      <Row
        icon={UserCheck}
        title={contact.name ?? contact.email}
        detail={line(t('contacts.active'), contact.email)}
        trailing={trailing}
      />
    );
  }
  const mail = contact.invitation?.mail?.state;
  const undelivered = mail === 'failed' || mail === 'not_configured';
  return (
    <Row
      icon={undelivered ? TriangleAlert : Clock}
      iconColor={undelivered ? palette.ochre : palette.muted}
      title={contact.email}
      detail={line(t('contacts.pending'), mail && t(`contacts.invitation.${mail}`))}
      trailing={trailing}
    />
  );
}
