import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExplain } from '@/shared/i18n/useExplain';

import { Notice } from './Notice';

interface Props {
  /** Nothing shows while this is null. */
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function Problem({ error, title, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const explain = useExplain();
  if (!error) return null;
  return (
    <Notice
      title={title}
      message={explain(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
