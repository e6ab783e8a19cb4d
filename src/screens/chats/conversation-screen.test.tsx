import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/services/api/api-error';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createChatScenario, sendMessage } from '@test/messaging/chat-screens';

describe('timeline', () => {
  it('invites the first message of an empty chat', async () => {
    const { renderChat } = await createChatScenario();

    await renderChat();

    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  });

  it('explains a chat that does not exist', async () => {
    const { renderChat } = await createChatScenario();

    await renderChat('unknown');

    expect(await screen.findByText('Chat not available')).toBeOnTheScreen();
  });

  it('offers Retry when the messages fail to load', async () => {
    const { app, renderChat } = await createChatScenario();
    app.api.on('GET', '/conversations/{conversationId}/messages', () =>
      errorResponse(403, 'forbidden'),
    );

    await renderChat();

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });

  it('puts a divider above the unread messages', async () => {
    const { bruno, chatId, renderChat } = await createChatScenario();
    await bruno.sendText(chatId, 'Oi');
    await bruno.sendText(chatId, 'Tudo bem?');

    await renderChat();

    expect(await screen.findByText('2 unread messages')).toBeOnTheScreen();
  });

  it('re-renders no earlier row for a new message', async () => {
    const { bruno, chatId, renderChat } = await createChatScenario();
    await bruno.sendText(chatId, 'Primeira');
    await bruno.sendText(chatId, 'Segunda');
    await renderChat();
    await screen.findByText('Segunda');
    // An element gets new props whenever its row renders.
    const getFirstRowProps = () =>
      screen.getAllByHintText('Opens the message actions')[0].props;
    const expectedProps = getFirstRowProps();

    await act(() => bruno.sendText(chatId, 'Terceira'));
    await screen.findByText('Terceira');

    expect(getFirstRowProps()).toBe(expectedProps);
  });

  it('opens from a notification tap', async () => {
    const { app, bruno, chatId } = await createChatScenario();
    await bruno.sendText(chatId, 'Oi');
    await app.render('me');

    act(() =>
      app.platform.notifications.simulateTap({
        type: 'message',
        conversationId: chatId,
      }),
    );

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(await screen.findByText('Oi')).toBeOnTheScreen();
  });

  it('opens a link in a message', async () => {
    const { app, bruno, chatId, renderChat } = await createChatScenario();
    await bruno.sendText(chatId, 'Olha example.com/casa!');
    await renderChat();

    fireEvent.press(await screen.findByRole('link'));

    expect(app.platform.links.openedUrls).toEqual(['https://example.com/casa']);
  });

  it('keeps the chat usable around a message that fails verification', async () => {
    const { bruno, chatId, renderChat } = await createChatScenario();
    await bruno.sendText(chatId, 'Forged', { id: crypto.randomUUID() });
    await bruno.sendText(chatId, 'Genuine');

    await renderChat();

    expect(await screen.findByText('Genuine')).toBeOnTheScreen();
    expect(screen.getByText("This message can't be read")).toBeOnTheScreen();
  });

  it('warns when the peer adds a device', async () => {
    const { chats, bruno, chatId, renderChat } = await createChatScenario();
    await bruno.sendText(chatId, 'Oi');
    await renderChat();
    await screen.findByText('Oi');
    const secondDevice = await chats.addPeer();

    await act(() => secondDevice.sendText(chatId, 'Celular novo'));

    expect(
      await screen.findByText(/Bruno Lima added a new device/),
    ).toBeOnTheScreen();
  });

  it('shows when the peer is online', async () => {
    const { app, bruno, renderChat } = await createChatScenario();
    await renderChat();
    await screen.findByText('@bruno');

    act(() =>
      app.socket.receive('presence:changed', {
        userId: bruno.user.id,
        isOnline: true,
        lastSeenAt: null,
      }),
    );

    expect(await screen.findByText('online')).toBeOnTheScreen();
  });
});

describe('read marker', () => {
  async function renderReadChat() {
    const scenario = await createChatScenario();
    const { bruno, chatId, getConversation } = scenario;
    await bruno.sendText(chatId, 'Oi');
    await scenario.renderChat();
    await waitFor(() => expect(getConversation(chatId).unreadCount).toBe(0));

    return scenario;
  }

  it('does not move while the app is in the background', async () => {
    const { app, bruno, chatId, getConversation } = await renderReadChat();
    act(() => app.platform.appState.setForeground(false));

    await act(() => bruno.sendText(chatId, 'Cadê você?'));
    await screen.findByText('Cadê você?');

    expect(getConversation(chatId).unreadCount).toBe(1);
  });

  it('does not move while another screen covers the chat', async () => {
    const { bruno, chatId, getConversation } = await renderReadChat();
    await pressButton(/Bruno Lima/);

    await act(() => bruno.sendText(chatId, 'Cadê você?'));
    await screen.findAllByText('Cadê você?', { includeHiddenElements: true });

    expect(getConversation(chatId).unreadCount).toBe(1);
  });
});

describe('delivery states', () => {
  it('shows Sending while offline', async () => {
    const { app, renderChat } = await createChatScenario();
    await renderChat();
    await screen.findByText('Say hello');
    act(() => {
      app.platform.network.setOnline(false);
      app.socket.setConnected(false);
    });

    await sendMessage('Oi');

    expect(screen.getByRole('button', { name: /Sending$/ })).toBeOnTheScreen();
  });

  it.each([
    ['delivered', /Delivered$/],
    ['read', /Read$/],
  ])('follows the %s marker of the peer', async (marker, expectedName) => {
    const { bruno, chatId, renderChat } = await createChatScenario();
    await renderChat();
    await sendMessage('Oi');
    await screen.findByRole('button', { name: /Sent$/ });

    act(() => bruno.sendMarker(chatId, marker));

    expect(
      await screen.findByRole('button', { name: expectedName }),
    ).toBeOnTheScreen();
  });

  it('sends a refused message again on Retry', async () => {
    const { app, chats, renderChat } = await createChatScenario();
    app.socket.onEmit('message:send', () => {
      throw new ApiError({ code: 'recipient_has_no_device', message: 'None' });
    });
    await renderChat();
    await sendMessage('Oi');
    await screen.findByText('Not sent. This person has no device signed in.');
    chats.connectApp(app);

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', { name: /Sent$/ }),
    ).toBeOnTheScreen();
  });
});

describe('groups', () => {
  it('names the sender once for consecutive messages', async () => {
    const { app, chats, bruno, carla, renderChat } = await createChatScenario();
    const groupId = chats.createGroup('Praia', [app, bruno, carla]);
    await carla.sendText(groupId, 'Achei uma casa');
    await carla.sendText(groupId, 'Com piscina');

    await renderChat(groupId);
    await screen.findByText('Com piscina');

    expect(screen.getAllByText('Carla Dias')).toHaveLength(1);
  });

  it.each([
    ['members_added', 'app', ['carla'], 'You added Carla Dias'],
    [
      'members_added',
      'bruno',
      ['carla', 'app'],
      'Bruno Lima added you and Carla Dias',
    ],
    [
      'members_added',
      'bruno',
      ['carla', 'bruno', 'app'],
      'Bruno Lima added you and 2 others',
    ],
    ['member_left', 'carla', [], 'Carla Dias left'],
    ['admin_promoted', 'bruno', ['app'], "You're now an admin"],
    ['admin_promoted', 'app', ['carla'], 'Carla Dias is now an admin'],
  ])('describes %s by %s of %j', async (event, actor, subjects, expected) => {
    const scenario = await createChatScenario();
    const { app, chats, bruno, carla } = scenario;
    const groupId = chats.createGroup('Praia', [app, bruno, carla]);
    const subjectUsers = subjects.map((name) => scenario[name]);
    chats.addSystemEntry(groupId, event, scenario[actor], subjectUsers);

    await scenario.renderChat(groupId);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('replaces the composer when the user is removed', async () => {
    const { app, chats, bruno, carla, renderChat } = await createChatScenario();
    const groupId = chats.createGroup('Praia', [bruno, app, carla]);
    await renderChat(groupId);
    await screen.findByLabelText('Message');

    act(() => chats.removeMember(groupId, bruno, app));

    expect(
      await screen.findByText(/no longer in this group/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('relationship', () => {
  it('sends a friend request from a chat with a non-friend', async () => {
    const { app, bruno, overrideDirectChat, renderChat } =
      await createChatScenario();
    const profile = { user: bruno.user, relationship: 'none' };
    overrideDirectChat({ isPeerFriend: false });
    app.api.on('GET', '/users/{userId}/profile', () => profile);
    app.api.on('PUT', '/friend-requests/{userId}', () =>
      Object.assign(profile, { relationship: 'request_sent' }),
    );
    await renderChat();

    await pressButton('Add friend');

    expect(
      await screen.findByText('Friend request sent to Bruno.'),
    ).toBeOnTheScreen();
  });

  it('offers Unblock to the blocker', async () => {
    const { overrideDirectChat, renderChat } = await createChatScenario();
    overrideDirectChat({ sendRestriction: 'user_blocked' });

    await renderChat();

    expect(
      await screen.findByRole('button', { name: 'Unblock' }),
    ).toBeOnTheScreen();
  });

  it('shows a neutral notice to a blocked user', async () => {
    const { overrideDirectChat, renderChat } = await createChatScenario();
    overrideDirectChat({ sendRestriction: 'user_unavailable' });

    await renderChat();

    expect(
      await screen.findByText("This person isn't available."),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/block/i)).toBeNull();
  });
});
