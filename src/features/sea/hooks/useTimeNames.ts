import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/shared/hooks/useNow';
import { useFormat } from '@/shared/i18n/useFormat';

interface TimeNames {
  /** `Today`, `Fri 8 Jan` */
  day: (at: number | string) => string;
  /** `Today 06:00` */
  moment: (at: number) => string;
}

export function useTimeNames(): TimeNames {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(30_000);
  const day: TimeNames['day'] = (at) => (isSameDay(at, now) ? t('sea.today') : format.day(at));
  return { day, moment: (at) => `${day(at)} ${format.time(at)}` };
}
