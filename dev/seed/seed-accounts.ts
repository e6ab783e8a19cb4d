import type { AccountServices } from '@/services/account/account-services';

import type { TestLoginId } from '../test-logins/test-logins';

export type SeedAccounts = Record<TestLoginId, AccountServices>;
