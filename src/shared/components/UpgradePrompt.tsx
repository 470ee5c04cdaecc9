import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Notice } from './Notice';

interface Props {
  /** What the present plan lacks, and which plan has it. */
  message: string;
}

export function UpgradePrompt({ message }: Props): ReactElement {
  return <Notice tone="navy" icon={Lock} message={message} />;
}
