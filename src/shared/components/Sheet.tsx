import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/shared/hooks/useBackButton';
import { palette, radius, space, touch } from '@/shared/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.3}
    />
  );
}

/** A sheet that rises when mounted. On a tab it stops above the tab bar, so the SOS button stays in reach. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  useEffect(() => sheet.current?.present(), []);
  useBackButton(() => sheet.current?.dismiss());
  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + touch.emergency}
      onDismiss={onClose}
      backdropComponent={Scrim}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={() => sheet.current?.dismiss()} />
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: palette.white,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.line,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: touch.regular },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
