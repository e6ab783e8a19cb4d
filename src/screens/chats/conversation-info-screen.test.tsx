import { screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createChatScenario, selectOption } from '@test/messaging/chat-screens';

const MEMBERS_PATH = '/conversations/{conversationId}/members';

async function renderGroupInfo({ isAdmin }) {
  const scenario = await createChatScenario();
  const { app, chats, bruno, carla } = scenario;
  const members = isAdmin ? [app, bruno, carla] : [bruno, app, carla];
  const groupId = chats.createGroup('Praia', members);
  await app.render(`chats/${groupId}/info`);
  await screen.findByText('Carla Dias');

  return { ...scenario, groupId };
}

it('offers no admin action to a member', async () => {
  await renderGroupInfo({ isAdmin: false });

  await pressButton(/Carla Dias/);

  expect(
    screen.queryByRole('button', {
      name: /Change group|Add|Make admin|Remove/,
    }),
  ).toBeNull();
});

it('renames the group', async () => {
  const { app, groupId, getConversation } = await renderGroupInfo({
    isAdmin: true,
  });
  app.api.on('PATCH', '/conversations/{conversationId}', ({ body }) => ({
    ...getConversation(groupId),
    name: body.name,
  }));
  await pressButton('Change group name');
  await fillField('Group name', 'Serra');

  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'Serra' }),
  ).toBeOnTheScreen();
});

it('removes a member after a confirmation', async () => {
  const { app, chats, carla, groupId, getConversation } = await renderGroupInfo(
    {
      isAdmin: true,
    },
  );
  app.api.on('DELETE', `${MEMBERS_PATH}/{userId}`, () => {
    chats.removeMember(groupId, app, carla);
    return getConversation(groupId);
  });
  await pressButton(/Carla Dias/);
  await pressButton('Remove from group');
  await screen.findByText('Remove Carla Dias?');

  await pressButton('Remove from group');

  expect(await screen.findByText('2 members')).toBeOnTheScreen();
});

it('shows why a promotion was refused', async () => {
  const { app } = await renderGroupInfo({ isAdmin: true });
  app.api.on('PUT', '/conversations/{conversationId}/admins/{userId}', () =>
    errorResponse(403, 'admin_required'),
  );
  await pressButton(/Carla Dias/);
  await pressButton('Make admin');

  await pressButton('Make admin');

  expect(
    await screen.findByText('Only an admin can do that.'),
  ).toBeOnTheScreen();
});

it('keeps the selection when the group is full', async () => {
  const { app } = await renderGroupInfo({ isAdmin: true });
  const user = buildUserSummary({ id: 'user-diego', displayName: 'Diego' });
  app.api.on('GET', '/friends', () => buildPage([{ user, isClose: false }]));
  app.api.on('POST', MEMBERS_PATH, () => errorResponse(409, 'group_full'));
  await pressButton('Add members');
  await selectOption('checkbox', /Diego/);

  await pressButton('Add to group');

  await screen.findByText('A group can have up to 256 members.');
  expect(screen.getByRole('checkbox', { name: /Diego/ })).toBeChecked();
});

it('tells the only admin that leaving promotes another member', async () => {
  await renderGroupInfo({ isAdmin: true });

  await pressButton('Leave group');

  expect(screen.getByText(/You're the only admin/)).toBeOnTheScreen();
});

it('copies the 60 digits of the safety number', async () => {
  const { app, chatId } = await createChatScenario();
  await app.render(`chats/${chatId}/info`);
  await pressButton('Safety number');

  await pressButton('Copy number');

  expect(app.platform.clipboard.text).toMatch(/^(\d{5} ){11}\d{5}$/);
});
