import { type DeviceKeys, importDeviceKeys } from '@/crypto/device-keys';

import exportedDeviceKeys from './device-keys.json';

export type TestLoginId = keyof typeof exportedDeviceKeys;

export interface TestLogin {
  id: TestLoginId;
  displayName: string;
  username: string;
  email: string;
  phone: string;
  password: string;
}

export const TEST_PASSWORD = 'ciranda123';

function createTestLogin(
  id: TestLoginId,
  displayName: string,
  username: string,
  phone: string,
): TestLogin {
  const email = `${id}@example.com`;

  return { id, displayName, username, email, phone, password: TEST_PASSWORD };
}

export const TEST_LOGINS: Record<TestLoginId, TestLogin> = {
  ana: createTestLogin('ana', 'Ana Souza', 'ana.souza', '+5511990000001'),
  bruno: createTestLogin('bruno', 'Bruno Lima', 'bruno.lima', '+5511990000002'),
  carla: createTestLogin('carla', 'Carla Dias', 'carla', '+5521990000003'),
  diego: createTestLogin('diego', 'Diego Souza', 'diego_s', '+5511990000004'),
  marina: createTestLogin('marina', 'Marina Costa', 'marina', '+5531990000005'),
  lucia: createTestLogin('lucia', 'Vó Lúcia', 'lucia.souza', '+5519990000006'),
  rafael: createTestLogin('rafael', 'Rafael Nunes', 'rafa', '+5541990000007'),
  joana: createTestLogin('joana', 'Joana Prado', 'joana.p', '+5571990000008'),
  pedro: createTestLogin('pedro', 'Pedro Alves', 'pedro', '+5581990000009'),
};

/** Signs in to the reviewer console. It has no phone, so it is not among `TEST_LOGINS`. */
export const TEST_REVIEWER: Omit<TestLogin, 'id'> = {
  displayName: 'Helena Rocha',
  username: 'helena.rocha',
  email: 'reviewer@example.com',
  phone: '+5511990000099',
  password: TEST_PASSWORD,
};

/** Returns the keys of the phone that the login's seeded chats are encrypted for. */
export function importTestLoginKeys(id: TestLoginId): Promise<DeviceKeys> {
  return importDeviceKeys(exportedDeviceKeys[id], { extractable: true });
}
