import { buildExportedKeys } from '@test/crypto/reference-encryption';
import vectors from '@test/crypto/vectors.json';

import { generateDeviceKeys } from './device-keys';
import { calculateSafetyNumber } from './safety-number';

const { senderUserId, recipientUserId, expectedGroups } = vectors.safetyNumber;
const ana = {
  userId: senderUserId,
  devices: [buildExportedKeys(vectors.sender)],
};
const bruno = {
  userId: recipientUserId,
  devices: [buildExportedKeys(vectors.recipient)],
};

it('matches the known-answer vector', async () => {
  expect(await calculateSafetyNumber(ana, bruno)).toEqual(expectedGroups);
});

it('is the same for both users', async () => {
  expect(await calculateSafetyNumber(bruno, ana)).toEqual(expectedGroups);
});

it('changes when a user adds a device', async () => {
  const desktop = await generateDeviceKeys({ extractable: false });

  const groups = await calculateSafetyNumber(ana, {
    ...bruno,
    devices: [...bruno.devices, desktop],
  });

  expect(groups).not.toEqual(expectedGroups);
});
