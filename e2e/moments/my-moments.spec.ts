import { shareMoment } from '../../dev/seed/share-moment';
import { pressButton } from '../support/auth';
import { expect } from '../support/fixtures';
import { setAudience, test } from '../support/moments';

test('several Moments change audience together, and View as shows the result', async ({
  ana,
  bruno,
  openPhone,
}) => {
  for (const caption of ['Beach', 'Hills', 'Town']) {
    await shareMoment(ana.account, { caption });
  }
  const { page } = await openPhone(ana, { path: 'moments/mine' });

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Beach, Friends' }).click();
  await page.getByRole('checkbox', { name: 'Hills, Friends' }).click();
  await pressButton(page, 'Audience');
  await page.getByRole('radio', { name: /Only me/ }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /, Only me$/ })).toHaveCount(2);

  await pressButton(page, 'View as…');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: bruno.login.displayName })
    .click();
  await expect(
    page.getByRole('button', { name: 'Town', exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Beach|Hills)/ }),
  ).toHaveCount(0);
});

test('a form opened before a newer change cannot restore the older audience', async ({
  ana,
  openPhone,
  server,
}) => {
  const moment = await shareMoment(ana.account, { caption: 'Sunset' });
  const { page } = await openPhone(ana, { path: 'moments' });
  await page.getByRole('button', { name: /Change audience/ }).click();
  await expect(page.getByRole('radio', { name: /Friends/ })).toBeChecked();

  await setAudience(ana.account, moment, 'only_me');
  await page.getByRole('button', { name: /^Save/ }).click();

  await expect(page.getByRole('radio', { name: /Only me/ })).toBeChecked();
  await expect(page.getByRole('alert')).toContainText(
    'changed on another device',
  );
  expect(await server.queryDatabase('SELECT audience FROM moments')).toEqual([
    { audience: 'only_me' },
  ]);
});
