import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { useNow } from '@/shared/hooks/useNow';

import type { Shop } from '../hooks/useShop';

const SLOW_MS = 5000;

const LOOKS = {
  slow: { tone: 'navy', icon: Clock },
  confirming: { tone: 'navy', icon: Clock },
  purchased: { tone: 'success', icon: CircleCheck },
  restored: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'neutral' },
  failed: { tone: 'warning' },
  restoreFailed: { tone: 'warning' },
} as const;

interface Props extends Pick<Shop, 'underWay' | 'outcome'> {
  /** The store has been paid, and the server does not know it yet. */
  unconfirmed: boolean;
}

function newsOf({ underWay, outcome, unconfirmed }: Props, now: number): keyof typeof LOOKS | undefined {
  if (underWay) return now - underWay.since >= SLOW_MS ? 'slow' : undefined;
  return unconfirmed && (!outcome || LOOKS[outcome].tone === 'success') ? 'confirming' : outcome;
}

export function OrderNews(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const news = newsOf(props, useNow());
  return news ? <Notice {...LOOKS[news]} message={t(`plans.news.${news}`)} /> : null;
}
