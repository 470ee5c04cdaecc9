import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { TextField } from '@/shared/components/TextField';
import { space } from '@/shared/theme';

import { deskActions, useDesk } from '../hooks/useDesk';

export function IncidentSearch({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const search = useDesk((desk) => desk.search);
  const { control } = useForm<{ search: string }>();
  return (
    <View style={styles.search}>
      <TextField
        control={control}
        name="search"
        label={t('desk.search.label')}
        value={search}
        onChangeText={deskActions.search}
        inputMode="search"
        autoComplete="off"
        hint={hint}
        accessory={
          search !== '' && (
            <IconButton icon={X} label={t('desk.search.clear')} onPress={() => deskActions.search('')} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.md } });
