import { useNavigation } from '@react-navigation/native';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/shared/components/Row';
import { useFormat } from '@/shared/i18n/useFormat';

import { useStanding } from '../hooks/useStanding';

export function PlanRow(): ReactElement {
  const { t } = useTranslation();
  const { line } = useFormat();
  const navigation = useNavigation();
  const standing = useStanding();
  return (
    <Row
      icon={Sailboat}
      title={t('plans.title')}
      detail={line(standing?.name, standing?.trial?.left)}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
