import { mapValues } from 'es-toolkit';

import type { TestLoginId } from '../test-logins/test-logins';
import { seedCalls } from './calls';
import { seedChats } from './chats';
import { seedFriends } from './friends';
import { seedMoments } from './moments';
import { seedReports } from './reports';
import type { SeedAccounts } from './seed-accounts';
import { seedStores } from './stores';
import { createTestUser, type TestUser } from './test-user';
import { seedVerifications } from './verification';
import { seedPaymentCards, seedWallet } from './wallet';

export type SeededUsers = Record<TestLoginId, TestUser>;

/** In order: a step may use what an earlier one created. */
const SEED_STEPS: ((accounts: SeedAccounts) => Promise<void>)[] = [
  seedVerifications,
  seedFriends,
  seedWallet,
  seedStores,
  seedCalls,
  seedChats,
  seedPaymentCards,
  seedMoments,
  seedReports,
];

/** Fills an empty dev server. The returned users are disconnected. */
export async function seedAll(apiUrl: string): Promise<SeededUsers> {
  const users: SeededUsers = {
    ana: await createTestUser(apiUrl, 'ana'),
    bruno: await createTestUser(apiUrl, 'bruno'),
    carla: await createTestUser(apiUrl, 'carla'),
    diego: await createTestUser(apiUrl, 'diego'),
    marina: await createTestUser(apiUrl, 'marina'),
    lucia: await createTestUser(apiUrl, 'lucia'),
    rafael: await createTestUser(apiUrl, 'rafael'),
    joana: await createTestUser(apiUrl, 'joana'),
    pedro: await createTestUser(apiUrl, 'pedro'),
  };
  const accounts = mapValues(users, (user) => user.account);

  try {
    for (const runStep of SEED_STEPS) {
      await runStep(accounts);
    }
  } finally {
    await Promise.all(Object.values(users).map((user) => user.disconnect()));
  }

  return users;
}
