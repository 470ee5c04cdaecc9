import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerProfile } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { Dialog } from '@/shared/components/Dialog';
import { LanguageChips } from '@/shared/components/LanguageChips';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { useSessionStore } from '@/store/useSessionStore';

import { useLanguageChange } from '../hooks/useOperatorLanguage';
import { signOut } from '../service/sign-out';

export function AccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useServerProfile().data?.display_name;
  const email = useSessionStore(({ account }) => account?.email);
  const language = useLanguageChange();
  return (
    <Dialog title={t('desk.account.title')} message={format.line(name, email)} onCancel={onClose}>
      <LanguageChips onChange={(chosen) => language.mutate(chosen, { onSuccess: onClose })} />
      <Problem error={language.error} />
      <Button variant="outline" icon={LogOut} label={t('desk.account.signOut')} onPress={signOut} />
      <Text variant="caption" centred>
        {t('desk.account.warning')}
      </Text>
    </Dialog>
  );
}
