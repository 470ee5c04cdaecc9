import type { Delivery } from '@domain/delivery';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { palette } from '@/shared/theme';

import { Row } from './Row';

const MARKS = {
  queued: { icon: Clock, iconColor: palette.muted },
  sent: { icon: Send, iconColor: palette.navy },
  failed: { icon: TriangleAlert, iconColor: palette.ochre },
  not_configured: { icon: TriangleAlert, iconColor: palette.ochre },
  opened: { icon: CircleCheck, iconColor: palette.green },
};

interface Props {
  title: string;
  delivery: Delivery;
  /** Ends the second line. */
  note?: string | false | null;
  trailing?: ReactNode;
  /** Marks it as a problem even if one channel got through. */
  flagged?: boolean;
}

/** What became of one notice to one person, channel by channel. Only "opened" is green. */
export function DeliveryRow({ title, delivery, note, trailing, flagged }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function describe(name: 'push' | 'mail'): string | null {
    const channel = delivery[name];
    if (!channel) return null;
    if (channel.problem === 'no_device' && channel.state !== 'sent') return t('delivery.push.no_device');
    return t(
      `delivery.${name}.${channel.state === 'queued' && channel.problem ? 'retrying' : channel.state}`,
    );
  }

  const bothSent = delivery.push?.state === 'sent' && delivery.mail?.state === 'sent';
  const detail = format.line(
    bothSent ? t('delivery.bothSent') : format.line(describe('push'), describe('mail')),
    delivery.opened_at && t('delivery.opened', { time: format.when(delivery.opened_at) }),
    note,
  );
  return (
    <Row title={title} detail={detail} trailing={trailing} {...MARKS[flagged ? 'failed' : delivery.state]} />
  );
}
