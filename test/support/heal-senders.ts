import { afterEach } from 'vitest';

import { healSenders } from '../../dev/stack/senders/remote';

afterEach(healSenders);
