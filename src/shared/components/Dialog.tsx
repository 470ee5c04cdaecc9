import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';

import { palette, radius, space } from '@/shared/theme';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  onCancel: () => void;
  /** Any fields, and the button that confirms. */
  children: ReactNode;
}

/** A question that needs an answer. It shows while it is mounted and its screen is in front. */
export function Dialog({ title, message, onCancel, children }: Props): ReactElement {
  const { t } = useTranslation();
  // A modal lies over every screen, and would cover an alert that comes up.
  const focused = useIsFocused();
  return (
    <Modal
      visible={focused}
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message ? <Text color={palette.muted}>{message}</Text> : null}
          {children}
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.sheet,
    backgroundColor: palette.white,
  },
  content: { gap: space.md, padding: space.xl },
});
