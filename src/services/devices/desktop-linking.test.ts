import {
  generateDeviceKeys,
  generateEncryptionKeyPair,
} from '@/crypto/device-keys';
import {
  deriveSenderWrappingKey,
  unwrapContentKey,
  wrapContentKey,
} from '@/crypto/key-wrapping';
import { buildDevice } from '@test/builders/accounts';
import { buildHistoryTransfer, LINK_CODE } from '@test/builders/devices';
import { errorResponse } from '@test/fake-api';
import { createTestServices } from '@test/test-services';
import { waitUntil } from '@test/wait-until';

const BATCH_PATH = '/history-transfers/{deviceId}/batch';

function createPhone({
  transfers = [buildHistoryTransfer()],
  platform = undefined,
} = {}) {
  const phone = createTestServices({ platform });
  phone.api.on('POST', '/device-links/{linkId}/approval', () => buildDevice());
  phone.api.on('GET', '/history-transfers', () => transfers);
  phone.api.on('GET', BATCH_PATH, () => ({ keys: [], nextCursor: null }));
  phone.api.on('POST', BATCH_PATH, () => buildHistoryTransfer());

  async function waitForBatches() {
    await waitUntil(() => phone.api.getRequests('POST', BATCH_PATH).length > 0);
    return phone.api.getRequests('POST', BATCH_PATH);
  }

  return { ...phone, waitForBatches };
}

it('wraps each content key for the scanned desktop', async () => {
  const keys = await generateDeviceKeys({ extractable: false });
  const { encryptionPublicKey } = keys;
  const phone = createPhone({
    transfers: [buildHistoryTransfer({ encryptionPublicKey })],
  });
  const account = await phone.signIn();
  const contentKey = await crypto.subtle.generateKey(
    { name: 'AES-GCM', length: 256 },
    true,
    ['decrypt'],
  );
  const ephemeralKeyPair = await generateEncryptionKeyPair(false);
  const wrappingKey = await deriveSenderWrappingKey(
    ephemeralKeyPair,
    account.deviceKeys,
  );
  const phoneKey = {
    messageId: 'message',
    ephemeralPublicKey: ephemeralKeyPair.publicKey,
    wrappedKey: await wrapContentKey(contentKey, wrappingKey),
  };
  phone.api.on('GET', BATCH_PATH, () => ({
    keys: [phoneKey],
    nextCursor: null,
  }));

  await account.desktopLinking.linkDesktop({ ...LINK_CODE, keys }, true);

  const [{ body }] = await phone.waitForBatches();
  const desktopKey = await unwrapContentKey(body.keys[0], keys);
  expect(await crypto.subtle.exportKey('jwk', desktopKey)).toEqual(
    await crypto.subtle.exportKey('jwk', contentKey),
  );
});

it('transfers nothing to a key that the phone did not scan', async () => {
  const forgedTransfer = buildHistoryTransfer({
    deviceId: 'forged',
    encryptionPublicKey: '3p7bfXt9wbTTW2HC7OQ1Nz+DQ8hbeGdNrfx+FG+IK08=',
  });
  const phone = createPhone({
    transfers: [forgedTransfer, buildHistoryTransfer()],
  });
  const account = await phone.signIn();

  await account.desktopLinking.linkDesktop(LINK_CODE, true);

  const batches = await phone.waitForBatches();
  expect(batches.map(({ params }) => params.deviceId)).toEqual(['desktop']);
});

it('transfers although the response to the approval was lost', async () => {
  const phone = createPhone();
  const account = await phone.signIn();
  phone.api.on('POST', '/device-links/{linkId}/approval', () =>
    errorResponse(500, 'internal_error'),
  );

  await expect(
    account.desktopLinking.linkDesktop(LINK_CODE, true),
  ).rejects.toThrow();

  expect(await phone.waitForBatches()).toHaveLength(1);
});

it('resumes an unfinished transfer after a restart', async () => {
  const phone = createPhone({ transfers: [] });
  const account = await phone.signIn();
  await account.desktopLinking.linkDesktop(LINK_CODE, true);
  await phone.services.session.stop();

  const restartedPhone = createPhone({ platform: phone.platform });
  await restartedPhone.services.session.restore();

  expect(await restartedPhone.waitForBatches()).toHaveLength(1);
});
