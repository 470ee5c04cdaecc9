import { screen } from '@testing-library/react-native';

import { tileCache } from '@/features/sea/service/tiles';
import { sos } from '@/features/sos/service';
import { waypointBook } from '@/features/waypoints';
import { baseFolder } from '@/shared/chart/base/source';
import { database } from '@/shared/database';
import { writeFile } from '@/shared/device/files';
import { shareFile } from '@/shared/device/sharing';
import { navigator } from '@/shared/navigation/navigator';
import { queryClient } from '@/shared/query';
import { server, session } from '@/shared/supabase/client';
import { ServerError } from '@/shared/supabase/server-error';

import { fakeDisk } from '../../../dev/device/expo-file-system';
import { fakeKeychain } from '../../../dev/device/expo-secure-store';
import { happen, launchApp, press, signInEarlier } from '../../../test/jest/app';
import { deleteAccount } from './service/delete-account';

jest.useFakeTimers();

const ACCOUNT_GONE = new ServerError('refused', 'account_gone');
const ALL_DATA = {
  tables: ['outbox', 'saved_values'],
  cacheDirectories: ['chart', 'sea', 'shared'],
  isInKeychain: true,
};
const NO_DATA = { tables: [], cacheDirectories: [], isInKeychain: false };
let accountId: string;
let rpc: jest.SpyInstance;

/** Searches every SQLite table and the keychain for `id`, and lists the cache's non-empty directories. */
async function findLocalData(id = accountId) {
  const tables = [];
  for (const { name } of await database.all(`SELECT name FROM sqlite_master WHERE type = 'table'`)) {
    const rows = await database.all(`SELECT * FROM "${name}"`);
    if (JSON.stringify(rows).includes(id)) tables.push(name);
  }
  const directories = [...fakeDisk.files.keys()].flatMap((uri) => /\/cache\/([^/]+)/.exec(uri)?.[1] ?? []);
  return {
    tables: tables.sort(),
    cacheDirectories: [...new Set(directories)].sort(),
    isInKeychain: [...fakeKeychain.entries.values()].some(({ value }) => value.includes(id)),
  };
}

async function openDeleteAccountScreen() {
  await launchApp();
  await happen(() => navigator.navigate('DeleteAccount'));
}

async function confirmDeletion() {
  await press('Delete my account');
  await press('Yes, delete it');
}

beforeEach(async () => {
  accountId = await signInEarlier();
  const bytes = new Uint8Array(1);
  await waypointBook.add(accountId, 'Reef', { lat: 42.2, lon: -9.05 });
  await shareFile({ name: 'drift.png', bytes, mimeType: 'image/png', uti: 'public.png', title: 'Drift' });
  await tileCache.keep({ layer: 'wind', time: 0 }, { z: 0, x: 0, y: 0 }, 'edition', {
    png: bytes,
    coverage: 'full',
    demo: false,
  });
  writeFile(`${baseFolder()}/0/0/0`, bytes);
  rpc = jest.spyOn(server, 'rpc');
});
afterEach(() => rpc.mockRestore());

test('every SQLite table but the tile index has the account_id column that eraseAccount deletes by', async () => {
  const tablesWithoutAccountId = await database.all(
    `SELECT name FROM sqlite_master t WHERE type = 'table' AND name NOT LIKE 'sqlite%'
       AND NOT EXISTS (SELECT 1 FROM pragma_table_info(t.name) c WHERE c.name = 'account_id')`,
  );

  expect(tablesWithoutAccountId).toEqual([{ name: 'sea_tiles' }]);
});

test('a deletion that gets no reply erases nothing', async () => {
  await openDeleteAccountScreen();
  await confirmDeletion();

  expect(screen.getByText(/No answer from the server/)).toBeOnTheScreen();
  expect(await findLocalData()).toEqual(ALL_DATA);
});

test('a deletion erases the SQLite rows, the tiles, the shared files and the tokens', async () => {
  await openDeleteAccountScreen();
  rpc.mockResolvedValueOnce({ deleted: accountId });
  await confirmDeletion();

  expect(await findLocalData()).toEqual(NO_DATA);
});

test('a retry after a lost reply completes the deletion', async () => {
  await openDeleteAccountScreen();
  rpc.mockRejectedValueOnce(ACCOUNT_GONE);
  await confirmDeletion();

  expect(await findLocalData()).toEqual(NO_DATA);
});

test("a deletion keeps another account's rows", async () => {
  const deletedAccountId = await signInEarlier();
  await openDeleteAccountScreen();
  rpc.mockResolvedValueOnce({ deleted: deletedAccountId });
  await confirmDeletion();

  expect(await findLocalData(deletedAccountId)).toEqual(NO_DATA);
  expect((await findLocalData(accountId)).tables).toEqual(ALL_DATA.tables);
});

test('a phone with a valid access token erases an account that was deleted on another device', async () => {
  queryClient.clear();
  rpc.mockRejectedValue(ACCOUNT_GONE);
  await launchApp();

  expect(await findLocalData()).toEqual(NO_DATA);
});

test('a phone whose refresh token was rejected lets the user erase the local data', async () => {
  await session.replace({ account: session.state.getState().account, refreshToken: null, access: null });
  await openDeleteAccountScreen();
  await press('Erase this phone’s copy');
  expect(await findLocalData()).toEqual(ALL_DATA);

  await press('Yes, erase it');
  expect(await findLocalData()).toEqual(NO_DATA);
});

test('an SOS that is still in the queue stops a deletion before the server is asked', async () => {
  sos.press();
  sos.sendNow();

  await expect(deleteAccount(accountId)).rejects.toMatchObject({ code: 'sos_open' });
  expect(rpc.mock.calls.map(([name]) => name)).not.toContain('delete_account');
  expect(await findLocalData()).toEqual({ ...ALL_DATA, tables: ['outbox', 'own_alerts', 'saved_values'] });
});
