import { create } from 'zustand';

import { session } from '@/shared/supabase/client';
import type { SessionState } from '@/shared/supabase/session';

export const useSessionStore = create<SessionState>((set) => {
  session.state.subscribe((state) => set(state, true));
  void session.restore();
  return session.state.getState();
});
