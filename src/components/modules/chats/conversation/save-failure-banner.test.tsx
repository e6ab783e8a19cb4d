import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField } from '@test/interactions';
import { createChatScenario } from '@test/messaging/chat-screens';

const BANNER_TEXT = /We couldn't save your drafts and unsent messages/;

async function renderWithFullStorage() {
  const scenario = await createChatScenario();
  await scenario.renderChat();
  await screen.findByText('Say hello');
  jest.spyOn(console, 'warn').mockImplementation();
  const writeSpy = jest
    .spyOn(scenario.app.platform.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('The disk is full'));

  return { ...scenario, writeSpy };
}

afterEach(() => jest.restoreAllMocks());

it('appears when a draft cannot be stored', async () => {
  await renderWithFullStorage();

  await fillField('Message', 'Oi');

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('appears when the send queue cannot be stored', async () => {
  const { account, chatId } = await renderWithFullStorage();

  await act(async () => {
    account.messaging.getMessageActions(chatId).setReaction('message-1', '👍');
  });

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('disappears once a write succeeds', async () => {
  const { app, writeSpy } = await renderWithFullStorage();
  await fillField('Message', 'Oi');
  await screen.findByText(BANNER_TEXT);

  writeSpy.mockRestore();
  await act(async () => app.platform.appState.setForeground(false));

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
});
