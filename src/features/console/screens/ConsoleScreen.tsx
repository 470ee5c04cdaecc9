import type { ReactElement } from 'react';

import { isRefusal } from '@/shared/supabase/server-error';

import { OperatorsOnly } from '../components/OperatorsOnly';
import { WatchDesk } from '../components/WatchDesk';
import { useOperatorLanguage } from '../hooks/useOperatorLanguage';
import { usePolledQueue } from '../hooks/useQueue';

export function ConsoleScreen(): ReactElement {
  useOperatorLanguage();
  const { error } = usePolledQueue();
  // Each poll asks again, so a role that is given or taken away shows within ten seconds.
  return isRefusal(error) && ['operators_only', 'account_gone'].includes(error.code) ? (
    <OperatorsOnly />
  ) : (
    <WatchDesk />
  );
}
