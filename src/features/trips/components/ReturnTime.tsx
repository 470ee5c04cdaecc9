import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Dialog } from '@/shared/components/Dialog';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { clock } from '@/shared/device/clock';
import { useWording } from '@/shared/i18n/useWording';
import { space } from '@/shared/theme';

import { returnFormSchema } from '../forms';
import { trips } from '../service';
import { ReturnField } from './ReturnField';

const EXTENSIONS_MS = [3_600_000, 3 * 3_600_000];

export function ReturnTime({ returnAt }: { returnAt: number | null }): ReactElement {
  const { t, format } = useWording();
  const [choosing, setChoosing] = useState(false);
  const change = useMutation({ mutationFn: trips.setReturn, onSuccess: () => setChoosing(false) });
  const form = useForm({ resolver: zodResolver(returnFormSchema), defaultValues: { returnAt: '' } });

  function choose(): void {
    form.reset({ returnAt: returnAt === null ? '' : new Date(returnAt).toISOString() });
    setChoosing(true);
  }

  return (
    <Card style={styles.card}>
      <Text variant="strong" aria-live="polite">
        {returnAt === null
          ? t('trip.sheet.noReturn')
          : t('trip.sheet.dueAt', { time: format.when(returnAt) })}
      </Text>
      <View style={styles.choices}>
        {returnAt !== null &&
          EXTENSIONS_MS.map((ms) => (
            <Button
              key={ms}
              label={t('trip.sheet.extend', { duration: format.duration(ms) })}
              onPress={() => change.mutate(Math.max(returnAt, clock.now()) + ms)}
              style={styles.choice}
            />
          ))}
        <Button variant="outline" label={t('trip.sheet.otherTime')} onPress={choose} style={styles.choice} />
      </View>
      {choosing ? (
        <Dialog title={t('trip.sheet.otherTime')} onCancel={() => setChoosing(false)}>
          <ReturnField control={form.control} name="returnAt" />
          <Problem error={change.error} />
          <Button
            label={t('common.save')}
            onPress={form.handleSubmit((chosen) => change.mutate(chosen.returnAt))}
          />
        </Dialog>
      ) : (
        <Problem error={change.error} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, maxWidth: '100%' },
});
