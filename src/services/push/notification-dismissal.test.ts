import { startMessagingScenario } from '@test/messaging/messaging-scenario';

it("dismisses only the read chat's notifications", async () => {
  const { app, account, bruno, chatId, waitForSync } =
    await startMessagingScenario();
  await bruno.sendText(chatId, 'Oi');
  await waitForSync();
  app.platform.notifications.presented = [
    { type: 'message', conversationId: chatId },
    { type: 'message', conversationId: 'other-chat' },
  ];

  account.messaging.markRead(chatId);

  expect(app.platform.notifications.presented).toEqual([
    { type: 'message', conversationId: 'other-chat' },
  ]);
});

it('dismisses every notification at sign-out', async () => {
  const { app } = await startMessagingScenario();
  app.platform.notifications.presented = [{ type: 'new_device' }];

  await app.services.session.signOut();

  expect(app.platform.notifications.presented).toEqual([]);
});
