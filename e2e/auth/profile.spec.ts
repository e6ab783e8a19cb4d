import { fillField, pressButton } from '../support/auth';
import { expect, test } from '../support/fixtures';

test('an edited display name survives a restart', async ({
  createUser,
  openPhone,
}) => {
  const { page, restart } = await openPhone(await createUser('ana'), {
    path: 'me',
  });
  await pressButton(page, 'Edit profile');
  await fillField(page, 'Name', 'Aninha');
  await pressButton(page, 'Save');
  await expect(page.getByText('Aninha')).toBeVisible();
  await expect(page).toHaveURL(/\/me$/);

  await restart();

  await expect(page.getByText('Aninha')).toBeVisible();
});
