import { formatPosition } from '@domain/notation';
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { composeText } from '@/shared/device/dialer';
import type { DeviceFix } from '@/shared/device/fix';
import { useWording } from '@/shared/i18n/useWording';
import { space } from '@/shared/theme';
import { useSessionStore } from '@/store/useSessionStore';

interface Props {
  fix: DeviceFix | null;
  /** What the reader of the text should call. */
  number: string;
}

/** The two ways to ask for help that need no data link: the radio, and a text message. */
export function WithoutData({ fix, number }: Props): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const profile = useProfile().data;
  const email = useSessionStore((state) => state.account?.email);
  const [cannotText, setCannotText] = useState(false);

  const name = profile?.display_name ?? email;
  const body = t('mayday.text.body', {
    who: profile?.vessel_name ? `${name} (${profile.vessel_name})` : name,
    position: fix
      ? t('mayday.text.position', {
          position: formatPosition(fix).replace(/[°′]/g, ''),
          time: format.when(fix.at),
        })
      : t('mayday.text.noPosition'),
    number,
  });

  return (
    <>
      <View style={styles.pair}>
        <Button
          variant="secondary"
          icon={Mic}
          label={t('mayday.title')}
          onPress={() => navigation.navigate('Mayday')}
          style={styles.half}
        />
        <Button
          variant="secondary"
          icon={MessageSquare}
          label={t('mayday.text.button')}
          onPress={() => void composeText([], body).then((opened) => setCannotText(!opened))}
          style={styles.half}
        />
      </View>
      {cannotText && <Notice title={t('mayday.text.cannot')} message={body} />}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
});
