import type { ReactElement } from 'react';

import { Problem } from '@/shared/components/Problem';
import { isRefusal } from '@/shared/supabase/server-error';

interface Props {
  error: Error | null;
  onRetry: () => void;
}

/** A refusal needs the form corrected, so only silence from the service gets a retry button. */
export function EntryProblem({ error, onRetry }: Props): ReactElement {
  return <Problem error={error} onRetry={isRefusal(error) ? undefined : onRetry} />;
}
