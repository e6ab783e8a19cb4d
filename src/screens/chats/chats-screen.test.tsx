import { act, fireEvent, screen } from '@testing-library/react-native';

import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createChatScenario, selectOption } from '@test/messaging/chat-screens';
import { createTestApp } from '@test/test-app';

/** Renders the list with a read chat with Bruno and a newer, unread group. */
async function renderTwoChats() {
  const scenario = await createChatScenario();
  const { app, account, chats, bruno, carla, chatId } = scenario;
  await bruno.sendText(chatId, 'O João vem amanhã?');
  await account.messaging.refreshConversation(chatId);
  await account.messaging.syncHistory(chatId);
  account.messaging.markRead(chatId);
  const groupId = chats.createGroup('Praia', [carla, app, bruno]);
  await carla.sendText(groupId, 'Reservei a casa!');

  await app.render('chats');
  await screen.findByText('Carla: Reservei a casa!');

  return { ...scenario, groupId };
}

it('invites a new user to start a conversation', async () => {
  const { app } = await createChatScenario();

  await app.render('chats');

  expect(await screen.findByText('Start a conversation')).toBeOnTheScreen();
});

it('loads the chats on Retry after a failure', async () => {
  const app = createTestApp();
  app.api.on('GET', '/conversations', () => errorResponse(403, 'forbidden'));
  await app.signIn();
  await app.render('chats');
  await screen.findByRole('button', { name: 'Retry' });
  app.api.on('GET', '/conversations', () => ({ items: [], nextCursor: null }));

  await pressButton('Retry');

  expect(await screen.findByText('Start a conversation')).toBeOnTheScreen();
});

it('lists the most recent chat first', async () => {
  await renderTwoChats();

  const titles = screen.getAllByText(/^(Praia|Bruno Lima)$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'Praia',
    'Bruno Lima',
  ]);
});

it('counts unread messages on the row and unread chats on the tab', async () => {
  await renderTwoChats();

  expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chats, 1 new')).toBeOnTheScreen();
});

it.each(['Unread 1', 'Groups'])('filters by %s', async (filter) => {
  await renderTwoChats();

  await selectOption('radio', filter);

  expect(screen.getByText('Praia')).toBeOnTheScreen();
  expect(screen.queryByText('Bruno Lima')).toBeNull();
});

it('shows who is typing in a group', async () => {
  const { app, carla, groupId } = await renderTwoChats();

  act(() =>
    app.socket.receive('conversation:typing', {
      conversationId: groupId,
      userId: carla.user.id,
    }),
  );

  expect(await screen.findByText('Carla Dias is typing…')).toBeOnTheScreen();
});

it('shows a draft after leaving its conversation', async () => {
  await renderTwoChats();
  await pressButton(/Bruno Lima/);
  await fillField('Message', 'Acho que sim');

  await pressButton('Back');

  expect(await screen.findByText('Draft: Acho que sim')).toBeOnTheScreen();
});

it('mutes a chat from a long press', async () => {
  await renderTwoChats();
  fireEvent(screen.getByText('Praia'), 'longPress');

  await pressButton('Mute');

  expect(await screen.findByLabelText('Muted')).toBeOnTheScreen();
});

it('keeps the chats and shows a banner while offline', async () => {
  const { app } = await renderTwoChats();

  act(() => app.platform.network.setOnline(false));

  expect(
    await screen.findByText("You're offline. Messages will send later."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Praia')).toBeOnTheScreen();
});

describe('search', () => {
  it('highlights a match that differs in accents', async () => {
    await renderTwoChats();

    await fillField('Search', 'joao');

    expect(screen.getByText('João')).toBeOnTheScreen();
  });

  it('says that it covers recent messages', async () => {
    await renderTwoChats();

    await fillField('Search', 'praia');

    expect(screen.getByText(/covers recent messages/)).toBeOnTheScreen();
  });

  it('names the query when nothing matches', async () => {
    await renderTwoChats();

    await fillField('Search', 'xadrez');

    expect(screen.getByText(/Nothing matches “xadrez”/)).toBeOnTheScreen();
  });
});
