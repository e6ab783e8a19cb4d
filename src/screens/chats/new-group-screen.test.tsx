import { screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders/friends';
import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createChatScenario, selectOption } from '@test/messaging/chat-screens';

async function renderNewGroup() {
  const scenario = await createChatScenario();
  const { app, bruno, carla } = scenario;
  app.api.on('GET', '/friends', () =>
    buildPage([bruno, carla].map(({ user }) => ({ user, isClose: false }))),
  );
  await app.render('new-group');
  await selectOption('checkbox', /Bruno Lima/);

  return scenario;
}

async function renderDetailsStep() {
  const scenario = await renderNewGroup();
  await selectOption('checkbox', /Carla Dias/);
  await pressButton('Continue');

  return scenario;
}

it('needs two members to continue', async () => {
  await renderNewGroup();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('needs a name', async () => {
  await renderDetailsStep();

  await pressButton('Create group');

  expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
});

it('creates the group and opens it', async () => {
  const { app, chats, bruno, carla, getConversation } =
    await renderDetailsStep();
  app.api.on('POST', '/conversations/groups', ({ body }) =>
    getConversation(chats.createGroup(body.name, [app, bruno, carla])),
  );
  await fillField('Group name', ' Praia ');

  await pressButton('Create group');

  expect(await screen.findByText('You created the group')).toBeOnTheScreen();
  expect(app.api.getRequests('POST', '/conversations/groups')).toMatchObject([
    { body: { name: 'Praia', memberIds: ['user-bruno', 'user-carla'] } },
  ]);
});

it('keeps the name when the server refuses the group', async () => {
  const { app } = await renderDetailsStep();
  app.api.on('POST', '/conversations/groups', () =>
    errorResponse(403, 'user_unavailable'),
  );
  await fillField('Group name', 'Praia');

  await pressButton('Create group');

  await screen.findByText("This person isn't available.");
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Praia');
});
