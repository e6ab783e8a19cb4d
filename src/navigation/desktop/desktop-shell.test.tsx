import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SHORTCUTS } from '@/config/shortcuts';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createChatScenario } from '@test/messaging/chat-screens';
import { createTestApp } from '@test/test-app';

async function renderChatList() {
  const scenario = await createChatScenario();
  await scenario.bruno.sendText(scenario.chatId, 'Oi');
  const desktopWindow = await scenario.app.renderDesktop('chats');
  await screen.findByText('Oi');

  return { ...scenario, desktopWindow };
}

describe('link screen', () => {
  it('signs in when a phone has approved the code', async () => {
    const app = createTestApp();
    app.api.on('POST', '/device-links', () => ({ id: 'link', nonce: 'nonce' }));
    app.api.on('POST', '/device-links/{linkId}/claim', () => ({
      status: 'approved',
      token: 'token',
      userId: app.user.id,
      deviceId: 'desktop',
    }));

    await app.renderDesktop();

    expect(await screen.findByText('Choose a chat')).toBeOnTheScreen();
  });

  it('offers Retry when no code can be created', async () => {
    const app = createTestApp();
    app.api.on('POST', '/device-links', () => errorResponse(403, 'forbidden'));

    await app.renderDesktop();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });
});

describe('panes', () => {
  it("selects the section of a URL's screen", async () => {
    const app = createTestApp();
    await app.signIn();

    await app.renderDesktop('me/devices');

    expect(await screen.findByRole('tab', { name: 'Me' })).toBeSelected();
  });

  it('closes the detail when another section is selected', async () => {
    await renderChatList();
    await pressButton(/Bruno Lima/);
    await screen.findByLabelText('Message');

    fireEvent.press(screen.getByRole('tab', { name: 'Me' }));

    expect(
      await screen.findByText('One account, on every screen'),
    ).toBeOnTheScreen();
  });

  it('cancels a reply on Escape before it closes the chat', async () => {
    const { desktopWindow } = await renderChatList();
    await pressButton(/Bruno Lima/);
    fireEvent.press(await screen.findByLabelText('Reply to this message'));

    act(() => desktopWindow.pressKeys(SHORTCUTS.close));
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();

    act(() => desktopWindow.pressKeys(SHORTCUTS.close));
    expect(screen.getByText('Choose a chat')).toBeOnTheScreen();
  });
});

describe('dropped files', () => {
  it('says where files can go when no chat is open', async () => {
    const { desktopWindow } = await renderChatList();

    act(() => desktopWindow.dropFiles({ media: [], unsupportedCount: 1 }));

    expect(
      await screen.findByText('Open a chat or Moments to add files.'),
    ).toBeOnTheScreen();
  });

  it('refuses a file that is not media', async () => {
    const { desktopWindow } = await renderChatList();
    await pressButton(/Bruno Lima/);
    await screen.findByLabelText('Message');

    act(() => desktopWindow.dropFiles({ media: [], unsupportedCount: 1 }));

    expect(
      await screen.findByText(/This kind of file can't be shared/),
    ).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function receiveMessage({ bruno, chatId }, text) {
    await act(() => bruno.sendText(chatId, text));
    await screen.findByText(text);
  }

  it('shows none while the window is focused', async () => {
    const scenario = await renderChatList();

    await receiveMessage(scenario, 'Chegou?');

    expect(scenario.desktopWindow.notifications.size).toBe(0);
  });

  it('shows none for a muted chat', async () => {
    const scenario = await renderChatList();
    scenario.desktopWindow.isFocused = false;
    fireEvent.press(screen.getByLabelText('Chat options'));
    await pressButton(/^Mute/);
    await screen.findByLabelText('Muted');

    await receiveMessage(scenario, 'Chegou?');

    expect(scenario.desktopWindow.notifications.size).toBe(0);
  });

  it('opens the chat on a click, and closes once the chat is read', async () => {
    const scenario = await renderChatList();
    const { chatId, desktopWindow } = scenario;
    desktopWindow.isFocused = false;
    await receiveMessage(scenario, 'Chegou?');

    act(() => desktopWindow.notifications.get(chatId).onClick());

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    await waitFor(() => expect(desktopWindow.notifications.size).toBe(0));
  });
});
