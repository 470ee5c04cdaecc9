import { screen } from '@testing-library/react-native';

import { sos } from '@/features/sos/service';
import { database } from '@/shared/database';
import { navigator } from '@/shared/navigation/navigator';
import { queryClient } from '@/shared/query';
import { server, session } from '@/shared/supabase/client';
import { ServerError } from '@/shared/supabase/server-error';

import { fakeDisk } from '../../../dev/device/expo-file-system';
import { happen, launchApp, press, signInEarlier } from '../../../test/jest/app';
import { deleteAccount } from './service/delete-account';

jest.useFakeTimers();

const SHARED_FILE = 'file:///cache/shared/drift.kmz';
const GONE = new ServerError('refused', 'account_gone');
let accountId: string;
let rpc: jest.SpyInstance;

async function onThePhone(id = accountId) {
  return {
    signedIn: session.state.getState().account?.id === id,
    data: (await database.all('SELECT 1 FROM saved_values WHERE account_id = ?', [id])).length > 0,
    files: fakeDisk.files.has(SHARED_FILE),
  };
}
const ALL = { signedIn: true, data: true, files: true };
const NOTHING = { signedIn: false, data: false, files: false };

beforeEach(async () => {
  accountId = await signInEarlier();
  fakeDisk.files.set(SHARED_FILE, new Uint8Array());
  rpc = jest.spyOn(server, 'rpc');
});
afterEach(() => rpc.mockRestore());

test('a deletion with no reply erases nothing, and trying again finishes it for that account alone', async () => {
  const earlierUser = accountId;
  accountId = await signInEarlier();
  await launchApp();
  await happen(() => navigator.navigate('DeleteAccount'));
  await press('Delete my account');
  await press('Yes, delete it');
  expect(screen.getByText(/No answer from the server/)).toBeOnTheScreen();
  expect(await onThePhone()).toEqual(ALL);

  rpc.mockRejectedValue(GONE);
  await press('Delete my account');
  await press('Yes, delete it');
  expect(await onThePhone()).toEqual(NOTHING);
  expect((await onThePhone(earlierUser)).data).toBe(true);
});

test('a phone that learns of a deletion made elsewhere erases its copy', async () => {
  queryClient.clear();
  rpc.mockRejectedValue(GONE);
  await launchApp();

  expect(await onThePhone()).toEqual(NOTHING);
});

test('an SOS that is still in the queue stops a deletion before the server is asked', async () => {
  sos.press();
  sos.sendNow();

  await expect(deleteAccount(accountId)).rejects.toMatchObject({ code: 'sos_open' });
  expect(rpc.mock.calls.map(([name]) => name)).not.toContain('delete_account');
  expect(await onThePhone()).toEqual(ALL);
});
