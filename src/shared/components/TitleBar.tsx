import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, touch } from '@/shared/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** An `IconButton` at the right. */
  action?: ReactNode;
}

/** The header of a pushed screen: back arrow, centred title. */
export function TitleBar({ title, action }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <Text variant="heading" role="heading" centred style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  side: { width: touch.regular, minHeight: touch.regular },
  title: { flex: 1 },
});
