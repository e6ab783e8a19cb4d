import { errorResponse } from '@test/fake-api';
import { createTestChats } from '@test/messaging/test-chats';
import { createTestApp } from '@test/test-app';
import { act, screen, waitFor } from '@testing-library/react-native';
import { memo } from 'react';
import { Text } from 'react-native';

import { useMarkRead } from './use-mark-read';
import { useTimeline } from './use-timeline';

const handleRowRender = jest.fn();

const Row = memo(function Row({ row }) {
  const label =
    row.message?.body.text ?? `${row.type} ${row.unreadCount ?? ''}`;
  handleRowRender(label);
  return <Text>{label}</Text>;
});

function Timeline({ conversationId, isReading = false }) {
  const { rows, status } = useTimeline(conversationId);
  useMarkRead(conversationId, isReading);

  return (
    <>
      <Text>{status}</Text>
      {rows.map((row) => (
        <Row key={row.key} row={row} />
      ))}
    </>
  );
}

let app;
let messaging;
let queryClient;
let bruno;
let chatId;

beforeEach(async () => {
  const chats = createTestChats();
  app = createTestApp();
  chats.connectApp(app);
  ({ messaging, queryClient } = await app.signIn());
  bruno = await chats.addPeer();
  chatId = chats.createDirectChat(app, bruno);
});

function getUnreadCount() {
  return messaging.store.getState().conversations[chatId].unreadCount;
}

describe('with two unread messages', () => {
  beforeEach(async () => {
    await bruno.sendText(chatId, 'Um');
    await bruno.sendText(chatId, 'Dois');
    await waitFor(() => expect(getUnreadCount()).toBe(2));
    await messaging.syncHistory(chatId);
  });

  it('renders only a new message and the previous end of its group', async () => {
    await app.renderComponent(<Timeline conversationId={chatId} />);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    handleRowRender.mockClear();

    await act(() => bruno.sendText(chatId, 'Três'));
    await screen.findByText('Três');

    expect(handleRowRender.mock.calls.flat()).toEqual(['Dois', 'Três']);
  });

  it('keeps the unread divider after the messages are read', async () => {
    await app.renderComponent(<Timeline conversationId={chatId} isReading />);

    await waitFor(() => expect(getUnreadCount()).toBe(0));

    expect(screen.getByText('unread-divider 2')).toBeOnTheScreen();
  });

  it('counts in the divider a message that the cache did not have', async () => {
    app.platform.network.setOnline(false);
    await bruno.sendText(chatId, 'Três');
    app.api.on('GET', '/conversations', () => ({
      items: [],
      nextCursor: null,
    }));
    app.platform.network.setOnline(true);

    await app.renderComponent(<Timeline conversationId={chatId} isReading />);

    expect(await screen.findByText('unread-divider 3')).toBeOnTheScreen();
  });

  it('leaves the messages unread while the user is not reading', async () => {
    await app.renderComponent(<Timeline conversationId={chatId} />);
    await screen.findByText('Dois');

    expect(getUnreadCount()).toBe(2);
  });
});

describe('when the first page fails', () => {
  beforeEach(async () => {
    app.api.on('GET', '/conversations/{conversationId}/messages', () =>
      errorResponse(500, 'internal_error'),
    );
    await messaging.refreshConversation(chatId);
    await app.renderComponent(<Timeline conversationId={chatId} />);
  });

  it('reports an error', async () => {
    expect(await screen.findByText('error')).toBeOnTheScreen();
  });

  it('still shows a message that the user sends', async () => {
    await screen.findByText('error');

    act(() => messaging.getMessageActions(chatId).sendText('Oi'));

    expect(screen.getByText('ready')).toBeOnTheScreen();
    expect(screen.getByText('Oi')).toBeOnTheScreen();
  });
});
