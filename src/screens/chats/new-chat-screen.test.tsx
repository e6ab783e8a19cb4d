import { act, screen } from '@testing-library/react-native';

import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createChatScenario } from '@test/messaging/chat-screens';

async function createContactScenario() {
  const scenario = await createChatScenario();
  const { app, bruno } = scenario;
  app.platform.contacts.setContacts([
    { id: '1', name: 'Bruninho', phoneNumbers: ['8765-4321'] },
  ]);
  app.api.on('POST', '/users/lookup', ({ body }) =>
    body.phones.map((phone) => ({ phone, user: bruno.user })),
  );
  app.api.on('GET', '/users/search', () => []);

  return scenario;
}

it('opens a chat with a user found by username', async () => {
  const { app, bruno } = await createChatScenario();
  app.api.on('GET', '/users/search', () => [bruno.user]);
  await app.render('new-chat');
  await fillField('Name or username', 'bru');

  await pressButton(/Bruno Lima/);

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

it('names the query when nobody is found', async () => {
  const { app } = await createContactScenario();
  await app.render('new-chat');

  await fillField('Name or username', 'zeca');

  expect(await screen.findByText(/Nobody matches “zeca”/)).toBeOnTheScreen();
});

it('looks up no contact before the user asks', async () => {
  const { app } = await createContactScenario();

  await app.render('new-chat');
  await screen.findByText('Find people you know');

  expect(app.api.getRequests('POST', '/users/lookup')).toEqual([]);
});

it('lists contacts once the permission is granted', async () => {
  const { app } = await createContactScenario();
  await app.render('new-chat');

  await pressButton('Find my contacts');

  expect(await screen.findByText('@bruno · Bruninho')).toBeOnTheScreen();
});

it('links to Settings when the permission is denied', async () => {
  const { app } = await createContactScenario();
  app.platform.permissions.setAnswer('contacts', 'denied');
  await app.render('new-chat');
  await pressButton('Find my contacts');

  await pressButton('Open Settings');

  expect(app.platform.links.settingsOpenCount).toBe(1);
});

it('offers Retry when the contact lookup fails', async () => {
  const { app } = await createContactScenario();
  app.platform.permissions.setStatus('contacts', 'granted');
  app.api.on('POST', '/users/lookup', () => errorResponse(403, 'forbidden'));

  await app.render('new-chat');

  await screen.findByText("We couldn't check your contacts");
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('offline', () => {
  async function renderOffline() {
    const { app, account, bruno, chatId } = await createContactScenario();
    app.platform.permissions.setStatus('contacts', 'granted');
    await bruno.sendText(chatId, 'Oi');
    await account.messaging.refreshList();
    app.platform.network.setOnline(false);
    await app.render('new-chat');
    await screen.findByText('@bruno');

    return app;
  }

  it('shows the banner as the only notice', async () => {
    await renderOffline();

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.queryByText("We couldn't check your contacts")).toBeNull();
  });

  it('opens an existing chat without creating it again', async () => {
    const app = await renderOffline();

    await pressButton(/@bruno/);

    await screen.findByLabelText('Message');
    expect(app.api.getRequests('POST', '/conversations/direct')).toEqual([]);
  });

  it('looks up the contacts once the connection returns', async () => {
    const app = await renderOffline();

    await act(async () => app.platform.network.setOnline(true));

    expect(await screen.findByText('@bruno · Bruninho')).toBeOnTheScreen();
  });
});
