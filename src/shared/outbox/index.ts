import { database } from '@/shared/database';
import { onForegroundChange } from '@/shared/device/app-state';
import { clock } from '@/shared/device/clock';
import { onReconnect } from '@/shared/device/network';
import { server, session } from '@/shared/supabase/client';

import { createOutbox } from './outbox';

export type { OutboxState, Queue } from './outbox';

export const outbox = createOutbox({ clock, database, server, session, onReconnect, onForegroundChange });
