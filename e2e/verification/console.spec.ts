import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import {
  decideVerification,
  requestVerification,
} from '../../dev/seed/verification';
import { fillField, pressButton, submitSignIn } from '../support/auth';
import { openChat, openMessageActions } from '../support/chats';
import { openSection, submitConsoleSignIn, test } from '../support/console';
import { expect } from '../support/fixtures';

test('a member cannot sign in', async ({ createUser, openConsole, t }) => {
  const { login } = await createUser('ana');
  const page = await openConsole({ isSignedIn: false });

  await submitConsoleSignIn(page, t, login);

  await expect(page.getByText("doesn't have access")).toBeVisible();
});

test('an ended session returns to sign-in', async ({ server, openConsole }) => {
  const page = await openConsole();

  await server.queryDatabase('DELETE FROM reviewer_sessions');

  // The next poll, within 15 s, gets the 401.
  await expect(page.getByText('You were signed out.')).toBeVisible({
    timeout: 45_000,
  });
});

test('the slower of two reviewers is told that the item was decided', async ({
  createUser,
  openConsole,
}) => {
  const { account } = await createUser('ana');
  await requestVerification(account);
  const page = await openConsole();
  await page.route(
    '**/review/verifications/*/decision',
    async (route) => {
      await decideVerification(account, { decision: 'approve' });
      await route.continue();
    },
    { times: 1 },
  );

  await pressButton(page, 'Approve');
  await pressButton(page, 'Approve request');

  await expect(page.getByText('has already decided this')).toBeVisible();
});

test('a reported message leads to a suspension', async ({
  createUser,
  openPhone,
  openConsole,
  t,
}) => {
  const ana = await createUser('ana');
  const pedro = await createUser('pedro');
  const chatId = await openDirectChat(pedro.account, ana.account);
  await sendText(pedro.account, chatId, 'Send me your code');
  const { page } = await openPhone(ana, { path: 'chats' });
  await openChat(page, 'Pedro Alves');
  await openMessageActions(page, 'Send me your code');
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText("We'll look into it.")).toBeVisible();

  const consolePage = await openConsole();
  await openSection(consolePage, 'Reports');
  await expect(consolePage.getByText('Send me your code')).toBeVisible();
  await pressButton(consolePage, 'Suspend…');
  await fillField(consolePage, 'Reason', 'Phishing');
  await pressButton(consolePage, 'Suspend account');

  await expect(page.getByText('Send me your code')).toHaveCount(0);
  const { page: pedroPage } = await openPhone(null);
  await pressButton(pedroPage, 'Sign in');
  await submitSignIn(pedroPage, t, pedro.login.email, pedro.login.password);
  await expect(pedroPage.getByText('This account is suspended')).toBeVisible();
});

test.describe('as the server serves it', () => {
  test.use({ desktopBuild: 'production' });

  test('shows photos and a PDF within the content security policy', async ({
    createUser,
    openConsole,
  }) => {
    const { account } = await createUser('ana');
    const page = await openConsole();
    const violations: string[] = [];
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) {
        violations.push(message.text());
      }
    });
    await requestVerification(account);

    await page.reload();

    await expect(page.getByAltText('Selfie')).toHaveJSProperty(
      'naturalWidth',
      600,
    );
    await expect
      .poll(() =>
        page.frames().some((frame) => frame.url().startsWith('blob:')),
      )
      .toBe(true);
    expect(violations).toEqual([]);
  });

  test('is not part of the desktop bundle', async ({ server, request }) => {
    const html = await (await request.get(server.apiUrl)).text();
    const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)];
    expect(scriptPaths).not.toHaveLength(0);

    for (const [, scriptPath] of scriptPaths) {
      const script = await request.get(server.apiUrl + scriptPath);
      expect((await script.text()).includes('/review/summary')).toBe(false);
    }
  });
});
