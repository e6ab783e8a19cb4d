import { fillField, pressButton } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { openSection, test } from '../support/console';
import { expect } from '../support/fixtures';
import { holdRequests } from '../support/hold-requests';

test('sign-in', async ({ openConsole, t }) => {
  const page = await openConsole({ isSignedIn: false });
  await expect(page.getByText(t('review.signIn.title'))).toBeVisible();
  await captureScreen(page, 'review/sign-in');
});

test('without data', async ({ openConsole, t }) => {
  const page = await openConsole();
  await expect(page.getByText(t('review.queue.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'review/empty');

  const failRequests = await holdRequests(page, '**/review/reports');
  await openSection(page, t('review.sections.reports'));
  await captureScreen(page, 'review/loading');

  failRequests();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'review/error');

  await page.context().setOffline(true);
  await captureScreen(page, 'review/offline');
});

test('queues', async ({ seededUsers: _seededUsers, openConsole, t }) => {
  const page = await openConsole();
  const label = t('verification.steps.id.name');
  await expect(page.getByAltText(label)).toBeVisible();
  await captureScreen(page, 'review/identities');

  await pressButton(page, t('review.files.enlarge', { label }));
  await pressButton(page, t('review.files.zoomIn'));
  await captureScreen(page, 'review/zoom');

  await page.keyboard.press('Escape');
  await pressButton(page, t('review.identity.reject.label'));
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'review/reject');

  await pressButton(page, t('common.cancel'));
  await openSection(page, t('review.sections.reports'));
  await expect(page.getByText(t('review.report.messageNote'))).toBeVisible();
  await captureScreen(page, 'review/report-message');

  await pressButton(page, t('review.report.decisions.suspend_account.label'));
  await fillField(page, t('review.decision.reason'), 'Golpe do falso parente');
  await pressButton(page, t('review.report.decisions.suspend_account.confirm'));
  await expect(page.getByText(t('review.report.targets.moment'))).toBeVisible();
  await captureScreen(page, 'review/report-moment');

  await openSection(page, t('review.sections.history'));
  await expect(page.getByText(t('review.reinstate.label'))).toBeVisible();
  await captureScreen(page, 'review/history');
});
