import {
  createGroupChat,
  sendText,
} from '../../dev/messaging/messaging-client';
import { fillField, pressButton, pressSheetButton } from '../support/auth';
import {
  choosePhotos,
  expectStatus,
  getMessage,
  openChat,
  openMessageActions,
  sendMessage,
} from '../support/chats';
import { expect, test as base } from '../support/fixtures';

async function selectUser(page, username) {
  await page.getByRole('searchbox').fill(username);
  await page.getByRole('checkbox', { name: `@${username}` }).click();
}

/** Ana is the admin of a group with Bruno and Carla, and has sent one message. */
const test = base.extend({
  group: async ({ createUser }, use) => {
    const ana = await createUser('ana');
    const bruno = await createUser('bruno');
    const carla = await createUser('carla');
    const members = [bruno.account, carla.account];
    const id = await createGroupChat(ana.account, 'Praia', members);
    await sendText(ana.account, id, 'Mensagem antiga');

    await use({ id, path: `chats/${id}`, ana, bruno, carla });
  },
});

test('three people talk in a new group', async ({
  createUser,
  openPhone,
  t,
}) => {
  const { page: brunoPage } = await openPhone(await createUser('bruno'));
  const { page: carlaPage } = await openPhone(await createUser('carla'));
  const { page } = await openPhone(await createUser('ana'), {
    path: 'new-group',
  });
  await selectUser(page, 'bruno.lima');
  await selectUser(page, 'carla');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Change group photo');
  await choosePhotos(page, t, ['beach']);
  await fillField(page, 'Group name', 'Praia');
  await pressButton(page, 'Create group');

  await openChat(brunoPage, 'Ana Souza created the group');
  await sendMessage(brunoPage, t, 'Levo a caixa de som');

  await expect(getMessage(page, 'Levo a caixa')).toContainText('Bruno Lima');
  await expect(carlaPage.getByText('Bruno: Levo a caixa de som')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('a new member reads nothing from before joining', async ({
  group,
  createUser,
  openPhone,
}) => {
  const { page: diegoPage } = await openPhone(await createUser('diego'));
  const { page } = await openPhone(group.ana, { path: `${group.path}/info` });

  await pressButton(page, 'Add members');
  await selectUser(page, 'diego_s');
  await pressButton(page, 'Add to group');
  await openChat(diegoPage, 'Ana Souza added you');
  await sendText(group.bruno.account, group.id, 'Bem-vindo!');

  await expect(getMessage(diegoPage, 'Bem-vindo!')).toBeVisible();
  await expect(diegoPage.getByText('Mensagem antiga')).toBeHidden();
});

test('a removed member keeps the history and gets nothing new', async ({
  group,
  openPhone,
}) => {
  const { page: carlaPage } = await openPhone(group.carla, {
    path: group.path,
  });
  const { page } = await openPhone(group.ana, { path: `${group.path}/info` });

  await openChat(page, 'Carla Dias');
  await pressSheetButton(page, 'Remove from group');
  await expect(page.getByText('Remove Carla Dias?')).toBeVisible();
  await page.getByRole('button', { name: 'Remove from group' }).last().click();
  await expect(getMessage(carlaPage, 'Ana Souza removed you')).toBeVisible();
  await sendText(group.bruno.account, group.id, 'Festa surpresa');
  await carlaPage.reload();

  await expect(getMessage(carlaPage, 'Mensagem antiga')).toBeVisible();
  await expect(carlaPage.getByText('no longer in this group')).toBeVisible();
  await expect(carlaPage.getByText('Festa surpresa')).toBeHidden();
});

test('when the last admin leaves, the new admin renames the group', async ({
  group,
  openPhone,
}) => {
  const { id: conversationId, ana, carla } = group;
  await ana.account.messaging.removeMember(
    conversationId,
    carla.account.userId,
  );
  const { page: anaPage } = await openPhone(ana, {
    path: `${group.path}/info`,
  });
  const { page } = await openPhone(group.bruno, { path: group.path });

  await pressButton(anaPage, 'Leave group');
  await pressSheetButton(anaPage, 'Leave group');
  await expect(getMessage(page, "You're now an admin")).toBeVisible();
  await openChat(page, 'Praia');
  await pressButton(page, 'Change group name');
  await fillField(page, 'Group name', 'Serra');
  await pressSheetButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Serra' })).toBeVisible();
});

test('message info separates who has read from who has received', async ({
  group,
  openPhone,
}) => {
  const { page } = await openPhone(group.ana, { path: group.path });
  await expectStatus(getMessage(page, 'Mensagem antiga'), 'Delivered');
  await openPhone(group.bruno, { path: group.path });

  await openMessageActions(page, 'Mensagem antiga');
  await pressSheetButton(page, 'Message info');

  await expect(
    page.getByRole('heading', { name: 'Read by' }).locator('..'),
  ).toContainText('Bruno Lima');
  await expect(
    page.getByRole('heading', { name: 'Delivered to' }).locator('..'),
  ).toContainText('Carla Dias');
});
