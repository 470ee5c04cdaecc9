import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';

import { useWaiting } from './useQueue';
import type { Fault } from './useWatch';

const WARNINGS: Partial<Record<Fault, 'notUpdating' | 'noSound'>> = {
  lapsed: 'notUpdating',
  polling: 'notUpdating',
  sound: 'noSound',
};

/** Puts what matters in the browser's tab, which is all that shows of a console in the background. */
export function useTabTitle([gravest]: Fault[]): void {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useWaiting().length;
  const name = format.line(t('common.appName'), t('desk.title'));
  const title = format.line(
    gravest && t(`desk.tab.${WARNINGS[gravest] ?? 'fault'}`),
    count > 0 && t('desk.tab.waiting', { count }),
    name,
  );
  const afterwards = format.line(t('desk.tab.offWatch'), name);
  useEffect(() => {
    document.title = title;
    return () => void (document.title = afterwards);
  }, [title, afterwards]);
}
