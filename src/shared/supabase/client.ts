import { clock } from '@/shared/device/clock';
import { keychain } from '@/shared/device/keychain';

import { createAuth } from './auth';
import type { Connection } from './connection';
import { createServer } from './server';
import { createSession } from './session';
import { readServerSettings } from './settings';

const connection: Connection = {
  ...readServerSettings(),
  clock,
  fetch: (url, request) => fetch(url, request),
};

export const session = createSession(connection, keychain);
export const auth = createAuth(connection, session);
export const server = createServer(connection, session);
