import { act, screen } from '@testing-library/react-native';

import { errorResponse } from '@test/fake-api';
import { createChatScenario } from '@test/messaging/chat-screens';

it('reports a refused deletion while its chat is closed', async () => {
  const { app, account, chatId } = await createChatScenario();
  app.api.on(
    'DELETE',
    '/conversations/{conversationId}/messages/{messageId}',
    () => errorResponse(403, 'forbidden'),
  );
  await app.render('chats');

  await act(async () => {
    account.messaging.getMessageActions(chatId).deleteMessage('message-1');
  });

  expect(
    await screen.findByText("We couldn't delete the message."),
  ).toBeOnTheScreen();
});
