import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildPage } from '../builders/friends';
import { fillField, pressButton } from '../interactions';
import { createTestApp } from '../test-app';
import { createTestChats } from './test-chats';

/** Signs Ana in, with a direct chat with Bruno. Nothing is rendered yet. */
export async function createChatScenario() {
  const app = createTestApp();
  const chats = createTestChats();
  chats.connectApp(app);
  app.api.on('GET', '/friends', () => buildPage([]));
  app.api.on('GET', '/users/{userId}/presence', ({ params }) => ({
    userId: params.userId,
    isOnline: false,
    lastSeenAt: null,
  }));

  const account = await app.signIn();
  const bruno = await chats.addPeer();
  const carla = await chats.addPeer({
    id: 'user-carla',
    username: 'carla',
    displayName: 'Carla Dias',
  });
  const chatId = chats.createDirectChat(app, bruno);

  /** Returns what the server would answer to Ana for the conversation. */
  function getConversation(conversationId: string) {
    const device = chats.backend.devices.get(account.deviceId);

    return chats.backend.getView(device, conversationId).getConversation();
  }

  /** Changes fields of the direct chat that the in-memory server keeps constant. */
  function overrideDirectChat(overrides) {
    const getOverridden = () => ({ ...getConversation(chatId), ...overrides });

    app.api.on('GET', '/conversations', () => buildPage([getOverridden()]));
    app.api.on('GET', '/conversations/{conversationId}', getOverridden);
  }

  return {
    app,
    account,
    chats,
    bruno,
    carla,
    chatId,
    getConversation,
    overrideDirectChat,
    renderChat: (conversationId = chatId) =>
      app.render(`chats/${conversationId}`),
  };
}

export async function sendMessage(text: string): Promise<void> {
  await fillField('Message', text);
  await pressButton('Send');
}

export async function openMessageActions(text: string): Promise<void> {
  const [message] = await screen.findAllByText(text);

  await act(async () => fireEvent(message, 'longPress'));
}

export async function selectOption(
  role: 'radio' | 'checkbox',
  name: string | RegExp,
  groupName?: string,
): Promise<void> {
  const scope = groupName
    ? within(await screen.findByLabelText(groupName))
    : screen;
  const option = await scope.findByRole(role, { name });

  await act(async () => fireEvent.press(option));
}
