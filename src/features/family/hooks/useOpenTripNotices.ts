import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { INBOX, markNoticeOpened, useInbox } from '@/features/inbox';
import { isInForeground } from '@/shared/device/app-state';
import { queryClient } from '@/shared/query';

/** Looking at a track opens every notice about that trip. */
export function useOpenTripNotices(tripId: string): void {
  const focused = useIsFocused();
  const notices = useInbox().data?.notices;
  useEffect(() => {
    const unopened = notices?.filter(({ subject_id }) => subject_id === tripId) ?? [];
    if (unopened.length === 0 || !focused || !isInForeground()) return;
    void Promise.all(unopened.map(({ id }) => markNoticeOpened(id))).then(() =>
      queryClient.invalidateQueries({ queryKey: [INBOX] }),
    );
  }, [focused, notices, tripId]);
}
