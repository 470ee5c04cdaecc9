import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';

import { useQueue, useWaiting } from './useQueue';

/** Puts what matters in the browser's tab, which is all that shows of a console in the background. */
export function useTabTitle(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const { isError } = useQueue();
  const count = useWaiting().length;
  const name = format.line(t('common.appName'), t('desk.title'));
  const title = format.line(
    isError && t('desk.notUpdating'),
    count > 0 && t('desk.waiting', { count }),
    name,
  );
  useEffect(() => {
    document.title = title;
    return () => void (document.title = name);
  }, [title, name]);
}
