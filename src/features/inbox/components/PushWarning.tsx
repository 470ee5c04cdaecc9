import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';

import { usePushProblem } from '../hooks/usePushProblem';

export function PushWarning(): ReactElement | null {
  const { t } = useTranslation();
  const problem = usePushProblem();
  if (!problem) return null;
  return (
    <Notice
      icon={BellOff}
      title={problem.certain ? t('inbox.push.title') : undefined}
      message={problem.message}
      action={problem.remedy}
    />
  );
}
