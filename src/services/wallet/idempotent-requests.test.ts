import { ApiError, type ApiErrorCode } from '@/services/api/api-error';
import { createTestServices } from '@test/test-services';

import { createIdempotentRequestSender } from './idempotent-requests';

const TRANSFER = ['transfer', 'user-bruno', 4000];

async function createSender() {
  const { storage } = await createTestServices().signIn();
  const sentKeys: string[] = [];
  let sendIdempotentRequest = await createIdempotentRequestSender(storage);

  return {
    storage,
    sentKeys,
    async restart() {
      sendIdempotentRequest = await createIdempotentRequestSender(storage);
    },
    send: (fields = TRANSFER) =>
      sendIdempotentRequest(fields, async (key) => sentKeys.push(key)),
    async sendAndFail(code: ApiErrorCode) {
      const request = sendIdempotentRequest(TRANSFER, async (key) => {
        sentKeys.push(key);
        throw new ApiError({ code, message: code });
      });
      await expect(request).rejects.toMatchObject({ code });
    },
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  'timeout',
  'network_unavailable',
  'internal_error',
  'unauthorized',
] as const)('reuses the key after %s and a restart', async (code) => {
  const sender = await createSender();
  await sender.sendAndFail(code);
  await sender.restart();

  const { isRetry } = await sender.send();

  expect(sender.sentKeys[1]).toBe(sender.sentKeys[0]);
  expect(isRetry).toBe(true);
});

it('uses one key for two concurrent attempts', async () => {
  const sender = await createSender();

  await Promise.all([sender.send(), sender.send()]);

  expect(sender.sentKeys[1]).toBe(sender.sentKeys[0]);
});

it('uses a new key for the same payment after a response', async () => {
  const sender = await createSender();
  await sender.send();
  await sender.restart();

  await sender.send();

  expect(sender.sentKeys[1]).not.toBe(sender.sentKeys[0]);
});

it('uses a new key after a refusal', async () => {
  const sender = await createSender();
  await sender.sendAndFail('user_blocked');

  await sender.send();

  expect(sender.sentKeys[1]).not.toBe(sender.sentKeys[0]);
});

it('uses a new key for a different payment', async () => {
  const sender = await createSender();
  await sender.sendAndFail('timeout');

  await sender.send(['transfer', 'user-bruno', 4001]);

  expect(sender.sentKeys[1]).not.toBe(sender.sentKeys[0]);
});

it('reuses the key 30 days after an unanswered attempt', async () => {
  const sender = await createSender();
  await sender.sendAndFail('timeout');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * 86_400_000);
  await sender.restart();

  await sender.send();

  expect(sender.sentKeys[1]).toBe(sender.sentKeys[0]);
});

it('sends nothing when the key cannot be stored', async () => {
  const sender = await createSender();
  jest.spyOn(sender.storage, 'set').mockRejectedValueOnce(new Error('Full'));

  await expect(sender.send()).rejects.toThrow('Full');

  expect(sender.sentKeys).toEqual([]);
});
