import { create } from 'zustand';

import { outbox, type OutboxState } from '@/shared/outbox';

export const useOutboxStore = create<OutboxState>((set) => {
  outbox.state.subscribe((state) => set(state));
  return outbox.state.getState();
});
