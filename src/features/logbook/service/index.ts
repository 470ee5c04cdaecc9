import { sos } from '@/features/sos';
import { trips } from '@/features/trips';
import { database } from '@/shared/database';
import { logbookCopy } from '@/shared/logbook';
import { server } from '@/shared/supabase/client';

import { createAlertLog } from './alert-log';
import { createTripLog } from './trip-log';

export const tripLog = createTripLog({ database, server, copy: logbookCopy, recorder: trips });
export const alertLog = createAlertLog(logbookCopy, sos.history);
