import type { PushData } from '@domain/push';
import { useEffect, useState } from 'react';

import { markNoticeOpened } from '@/features/inbox';
import { onForegroundChange } from '@/shared/device/app-state';
import { notifications } from '@/shared/device/notifications';
import { warn } from '@/shared/warn';

/** Whether a push about this alert has reached this phone, with the app in front or not. */
export function usePushArrival(alertId: string): boolean {
  const [arrivedId, setArrivedId] = useState<string>();
  useEffect(() => {
    function notice(push: PushData): void {
      if (push.alert?.id !== alertId) return;
      setArrivedId(alertId);
      void markNoticeOpened(push.notice_id);
    }
    function lookInTray(): void {
      notifications
        .presented()
        .then((pushes) => pushes.forEach(notice), warn('Could not read notifications'));
    }
    lookInTray();
    const stops = [notifications.onReceived(notice), onForegroundChange(lookInTray)];
    return () => stops.forEach((stop) => stop());
  }, [alertId]);
  return arrivedId === alertId;
}
