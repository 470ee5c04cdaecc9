import { SHARE_LIMITS } from '@domain/drift-share';

import { server } from '@/shared/supabase/client';

import { sendShare } from './drifts';

const recipientIds = Array.from({ length: SHARE_LIMITS.recipients + 1 }, (_, index) => `recipient-${index}`);
const form = { recipient_ids: recipientIds, message: 'Orange jacket' };

afterEach(() => jest.restoreAllMocks());

test('recipients beyond the request limit are sent in a second request', async () => {
  const post = jest.spyOn(server, 'post').mockResolvedValue([]);
  await sendShare('drift-id', form);
  expect(post.mock.calls.map(([, request]) => request)).toEqual([
    { drift_id: 'drift-id', recipient_ids: recipientIds.slice(0, -1), message: 'Orange jacket' },
    { drift_id: 'drift-id', recipient_ids: recipientIds.slice(-1), message: 'Orange jacket' },
  ]);
});

test('a share rejects if its second request fails', async () => {
  jest.spyOn(server, 'post').mockResolvedValueOnce([]).mockRejectedValueOnce(new Error('timeout'));
  await expect(sendShare('drift-id', form)).rejects.toThrow('timeout');
});
