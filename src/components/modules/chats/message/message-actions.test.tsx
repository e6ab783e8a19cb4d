import { act, screen, waitFor } from '@testing-library/react-native';

import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import {
  createChatScenario,
  openMessageActions,
  selectOption,
  sendMessage,
} from '@test/messaging/chat-screens';

/** Renders a chat in which Bruno asked "Vamos?" and Ana answered "Bora". */
async function renderDialogue() {
  const scenario = await createChatScenario();
  const { bruno, chatId } = scenario;
  const questionId = await bruno.sendText(chatId, 'Vamos?');
  await scenario.renderChat();
  await screen.findByText('Vamos?');
  await sendMessage('Bora');
  await screen.findByRole('button', { name: /Sent$/ });

  function expectLastContent(expected) {
    return waitFor(async () =>
      expect((await bruno.readContents(chatId)).at(-1)).toMatchObject(expected),
    );
  }

  return { ...scenario, questionId, expectLastContent };
}

it('replies to a message', async () => {
  const { questionId, expectLastContent } = await renderDialogue();
  await openMessageActions('Vamos?');
  await pressButton('Reply');

  await sendMessage('Às 8h');

  await expectLastContent({ text: 'Às 8h', replyToId: questionId });
});

it('copies the text', async () => {
  const { app } = await renderDialogue();
  await openMessageActions('Vamos?');

  await pressButton('Copy');

  expect(app.platform.clipboard.text).toBe('Vamos?');
});

it('reacts to a message', async () => {
  const { expectLastContent } = await renderDialogue();
  await openMessageActions('Vamos?');

  await selectOption('checkbox', 'React with 👍');

  expect(screen.getByLabelText('1 reaction: 👍')).toBeOnTheScreen();
  await expectLastContent({ kind: 'reaction', emoji: '👍' });
});

it('removes the own reaction from the list of reactions', async () => {
  const { expectLastContent } = await renderDialogue();
  await openMessageActions('Vamos?');
  await selectOption('checkbox', 'React with 👍');
  await pressButton('1 reaction: 👍');

  await pressButton(/Tap to remove/);

  await expectLastContent({ kind: 'reaction', emoji: null });
});

it('edits an own message', async () => {
  const { expectLastContent } = await renderDialogue();
  await openMessageActions('Bora');
  await pressButton('Edit');

  await fillField('Message', 'Bora sim');
  await pressButton('Save edit');

  expect(screen.getByRole('button', { name: /^edited/ })).toBeOnTheScreen();
  await expectLastContent({ kind: 'edit', text: 'Bora sim' });
});

it('restores the draft after a cancelled edit', async () => {
  await renderDialogue();
  await fillField('Message', 'Rascunho');
  await openMessageActions('Bora');
  await pressButton('Edit');

  await pressButton('Cancel edit');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Rascunho');
});

it('deletes an own message after a confirmation', async () => {
  await renderDialogue();
  await openMessageActions('Bora');
  await pressButton('Delete for everyone');

  await pressButton('Delete');

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
});

it('restores a message whose deletion is refused', async () => {
  const { app } = await renderDialogue();
  app.api.on(
    'DELETE',
    '/conversations/{conversationId}/messages/{messageId}',
    () => errorResponse(403, 'forbidden'),
  );
  await openMessageActions('Bora');
  await pressButton('Delete for everyone');

  await pressButton('Delete');

  await screen.findByText("We couldn't delete the message.");
  expect(screen.getByText('Bora')).toBeOnTheScreen();
});

it("offers neither Edit nor Delete on another person's message", async () => {
  await renderDialogue();

  await openMessageActions('Vamos?');

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

it('closes the actions of a message that its sender deletes', async () => {
  const { bruno, chatId, questionId } = await renderDialogue();
  await openMessageActions('Vamos?');

  act(() => bruno.deleteMessage(chatId, questionId));

  await screen.findByText('This message was deleted');
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

it('lists who has read an own message', async () => {
  const { app, bruno } = await renderDialogue();
  app.api.on(
    'GET',
    '/conversations/{conversationId}/messages/{messageId}/receipts',
    () => [{ user: bruno.user, status: 'read' }],
  );
  await openMessageActions('Bora');

  await pressButton('Message info');

  expect(await screen.findByText('Read by')).toBeOnTheScreen();
  expect(screen.getByText('Bruno Lima')).toBeOnTheScreen();
});
