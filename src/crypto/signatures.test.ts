import {
  exportDeviceKeys,
  generateDeviceKeys,
  importDeviceKeys,
} from './device-keys';
import { signFields, verifyFields } from './signatures';

let keys;

beforeAll(async () => {
  keys = await generateDeviceKeys({ extractable: true });
});

it('verifies a signature made with exported and imported keys', async () => {
  const importedKeys = await importDeviceKeys(await exportDeviceKeys(keys));

  const signature = await signFields(importedKeys, 'label', ['nonce']);

  expect(
    await verifyFields(keys.signingPublicKey, 'label', ['nonce'], signature),
  ).toBe(true);
});

it('refuses a signature made under another label', async () => {
  const signature = await signFields(keys, 'other', ['nonce']);

  expect(
    await verifyFields(keys.signingPublicKey, 'label', ['nonce'], signature),
  ).toBe(false);
});

it('refuses to sign a line feed in a non-final field', async () => {
  await expect(signFields(keys, 'label', ['a\nb', 'c'])).rejects.toThrow(
    'line feed',
  );
});
