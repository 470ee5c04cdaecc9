import type { Delivery } from '@domain/delivery';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryRow } from '@/shared/components/DeliveryRow';
import { Text } from '@/shared/components/Text';
import { palette, space } from '@/shared/theme';

interface Props {
  title: string;
  delivery: Delivery;
  lines: (string | null)[];
  children?: ReactNode;
}

/** One person's delivery, with why it has not gone and how else to reach them. */
export function ToldRow({ title, delivery, lines, children }: Props): ReactElement {
  const { t } = useTranslation();
  const hasFailedChannel = delivery.push?.state === 'failed' || delivery.mail?.state === 'failed';
  return (
    <View role="group" aria-label={title}>
      <DeliveryRow
        title={title}
        delivery={delivery}
        flagged={hasFailedChannel && delivery.state !== 'opened'}
      />
      <View style={styles.more}>
        {(['push', 'mail'] as const).map((name) => {
          const channel = delivery[name];
          const problem = channel?.state !== 'sent' && channel?.problem;
          return (
            (problem === 'unreachable' || problem === 'rejected') && (
              <Text key={name} variant="caption" color={palette.ochre}>
                {t(`incident.problems.${name}.${problem}`)}
              </Text>
            )
          );
        })}
        <Text variant="caption" selectable>
          {lines.filter(Boolean).join('\n')}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Continues the row's own lines, past its icon.
  more: { gap: 2, marginTop: 2 - space.md, marginBottom: space.md, marginLeft: 22 + space.md },
});
