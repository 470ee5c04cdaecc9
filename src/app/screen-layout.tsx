import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { CrashGuard } from '@/shared/components/CrashGuard';

/** Each screen holds its own crashes and its own sheets, so neither can cover the SOS button. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <CrashGuard>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </CrashGuard>
  );
}
