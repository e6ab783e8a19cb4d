import type { Schemas } from '@/services/api/types';

export function buildCurrentUser(
  overrides: Partial<Schemas['Account']> = {},
): Schemas['Account'] {
  return {
    id: 'user-ana',
    username: 'ana',
    displayName: 'Ana Souza',
    avatarUrl: null,
    phone: '+5511987654321',
    email: 'ana@example.com',
    verificationStatus: 'none',
    locale: 'en',
    publicKey: null,
    createdAt: '2026-01-05T12:00:00Z',
    ...overrides,
  };
}

export function buildUserSummary(
  overrides: Partial<Schemas['UserSummary']> = {},
): Schemas['UserSummary'] {
  return {
    id: 'user-bruno',
    username: 'bruno',
    displayName: 'Bruno Lima',
    avatarUrl: null,
    isVerified: false,
    ...overrides,
  };
}

export function buildDevice(
  overrides: Partial<Schemas['Device']> = {},
): Schemas['Device'] {
  return {
    id: 'device-of-user-ana',
    platform: 'ios',
    name: 'iPhone 15',
    status: 'active',
    encryptionPublicKey: 'encryption-public-key',
    signingPublicKey: 'signing-public-key',
    createdAt: '2026-01-05T12:00:00Z',
    lastSeenAt: '2026-01-05T12:00:00Z',
    ...overrides,
  };
}
