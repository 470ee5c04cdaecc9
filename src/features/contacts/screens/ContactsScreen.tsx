import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingCards } from '@/shared/components/LoadingCards';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';

import { ContactRow } from '../components/ContactRow';
import { EndLinkButton } from '../components/EndLinkButton';
import { InviteForm } from '../components/InviteForm';
import { useContacts } from '../hooks/useContacts';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useContacts({ poll: true });
  const { contacts = [], mariners = [] } = data ?? {};
  return (
    <Page title={t('contacts.title')}>
      <Text>{t('contacts.intro')}</Text>
      <InviteForm />
      <Problem title={data && t('contacts.stale')} error={error} onRetry={refetch} />
      {!data && !error && <LoadingCards count={2} />}
      {data && contacts.length === 0 && (
        <Notice tone="navy" title={t('contacts.none.title')} message={t('contacts.none.message')} />
      )}
      {contacts.length > 0 && (
        <RowGroup title={t('contacts.mine')}>
          {contacts.map((contact) => (
            <ContactRow key={contact.link_id} contact={contact} />
          ))}
        </RowGroup>
      )}
      {contacts.some(({ status }) => status === 'pending') && (
        <Text variant="caption">{t('contacts.pendingNote')}</Text>
      )}
      {mariners.length > 0 && (
        <RowGroup title={t('contacts.theirs')}>
          {mariners.map((mariner) => (
            <Row
              key={mariner.link_id}
              icon={Sailboat}
              title={mariner.name ?? mariner.email}
              detail={mariner.email}
              trailing={<EndLinkButton contact={mariner} action="leave" />}
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}
