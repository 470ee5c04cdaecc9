import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigator } from '@/shared/navigation/navigator';

import { Notice } from './Notice';

interface Props {
  /** What the present plan lacks, and which plan has it. */
  message: string;
}

export function UpgradePrompt({ message }: Props): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('plans.see'), onPress: (): void => navigator.navigate('Plans') };
  return <Notice tone="navy" icon={Lock} message={message} action={action} />;
}
