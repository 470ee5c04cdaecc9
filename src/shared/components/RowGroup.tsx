import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '@/shared/theme';

import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
}

/** Rows on one card, with a line between them. */
export function RowGroup({ title, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="label" role="heading" color={palette.muted}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { paddingVertical: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: palette.line },
});
