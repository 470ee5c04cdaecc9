import { timeoutManager } from '@tanstack/react-query';
import * as worker from 'worker-timers';

import { clock } from '@/shared/device/clock';
import { addText } from '@/shared/i18n';
import { desk } from '@/shared/i18n/text/console-desk';
import { rescueDrift } from '@/shared/i18n/text/console-drift';
import { handling } from '@/shared/i18n/text/console-handling';
import { incident } from '@/shared/i18n/text/console-incident';

import { keepIncidentInAddress } from './address';

declare module '@/shared/i18n' {
  interface Vocabulary {
    desk: typeof desk.en;
    incident: typeof incident.en;
    handling: typeof handling.en;
    rescueDrift: typeof rescueDrift.en;
  }
}

/** Runs once, before the console draws or asks the server anything. */
export function prepareConsole(): void {
  addText({ desk, incident, handling, rescueDrift });
  keepIncidentInAddress();
  // Chrome slows a hidden tab's timers to one tick a minute, and leaves a worker's alone.
  timeoutManager.setTimeoutProvider<number>({
    setTimeout: worker.setTimeout,
    setInterval: worker.setInterval,
    clearTimeout: (id) => id !== undefined && worker.clearTimeout(id),
    clearInterval: (id) => id !== undefined && worker.clearInterval(id),
  });
  // Timeouts too, or one hung request would hold back every poll for that minute.
  worker.setInterval(clock.catchUp, 1000);
}
