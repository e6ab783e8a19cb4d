import { buildUserSummary } from './builders/accounts';
import { buildTransaction } from './builders/wallet';
import { createTestApp, type TestApp } from './test-app';
import type { TestOptions } from './test-services';

/** Ana has R$50.00. Bruno, who is verified, can be paid, and a transfer succeeds. */
export function createWalletApp(options?: TestOptions): TestApp {
  const app = createTestApp(options);

  app.api.on('GET', '/wallet/recipients/{username}', () =>
    buildUserSummary({ isVerified: true }),
  );
  app.api.on('POST', '/wallet/transfers', ({ body }) =>
    buildTransaction({ amountCents: body.amountCents }),
  );

  return app;
}

export async function openPath(app: TestApp, path: string): Promise<void> {
  await app.signIn();
  await app.render(path);
}
