import Info from 'lucide-react-native/icons/info';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile, useProfileChange } from '@/features/account';
import { LapsedNotice } from '@/features/auth';
import { PushWarning } from '@/features/inbox';
import { PlanRow } from '@/features/plans';
import { SavedSeaRow } from '@/features/sea';
import { DefaultInterval } from '@/features/trips';
import { LanguageChips } from '@/shared/components/LanguageChips';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import type { ScreenProps } from '@/shared/navigation/routes';

import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { line } = useFormat();
  const profile = useProfile().data;
  const change = useProfileChange();
  return (
    <Page title={t('settings.title')}>
      <LapsedNotice />
      <RowGroup>
        <Row
          icon={UserRound}
          title={t('settings.profile.title')}
          detail={line(profile?.display_name, profile?.email)}
          onPress={() => navigation.navigate('OwnDetails')}
        />
        <PlanRow />
      </RowGroup>
      <RowGroup title={t('settings.safety')}>
        <Row
          icon={Users}
          title={t('contacts.title')}
          detail={t('settings.contactsDetail')}
          onPress={() => navigation.navigate('Contacts')}
        />
        <Row
          icon={Siren}
          title={t('testSos.name')}
          detail={t('testSos.summary')}
          onPress={() => navigation.navigate('TestSos')}
        />
      </RowGroup>
      <PushWarning />
      <DefaultInterval />
      <LanguageChips onChange={(language) => change.mutate({ language })} />
      <Problem error={change.error} />
      <RowGroup>
        <SavedSeaRow />
        <Row
          icon={Info}
          title={t('about.title')}
          detail={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        <SignOutRow />
        <Row icon={Trash} title={t('deletion.title')} onPress={() => navigation.navigate('DeleteAccount')} />
      </RowGroup>
      <Text variant="caption" centred>
        {t('common.disclaimer')}
      </Text>
    </Page>
  );
}
