import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';

export function TestIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="title">{t('testSos.intro.title')}</Text>
      <RowGroup>
        <Row icon={Siren} title={t('testSos.intro.same')} detail={t('testSos.intro.sameDetail')} />
        <Row icon={Users} title={t('testSos.intro.contacts')} detail={t('testSos.intro.contactsDetail')} />
        <Row icon={ShieldCheck} title={t('testSos.intro.nobody')} detail={t('testSos.intro.nobodyDetail')} />
      </RowGroup>
    </>
  );
}
