import type { RescueNote } from '@domain/drift-share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { tones } from '@/shared/theme';

interface Props {
  notes: RescueNote[];
}

export function RescueNotes({ notes }: Props): ReactElement {
  const format = useFormat();
  return (
    <>
      {notes
        .filter(({ message }) => message)
        .map(({ notice_id, operator_name, shared_at, message }) => (
          <Card key={notice_id} style={styles.note}>
            <Text variant="label" color={tones.info.onSoft}>
              {format.line(operator_name, format.when(shared_at))}
            </Text>
            <Text selectable>{message}</Text>
          </Card>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: { backgroundColor: tones.info.soft },
});
