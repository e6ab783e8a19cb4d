import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/interactions';
import { createChatScenario, sendMessage } from '@test/messaging/chat-screens';

async function renderComposer() {
  const scenario = await createChatScenario();
  await scenario.renderChat();
  await screen.findByText('Say hello');

  return scenario;
}

async function attachPhotos(app, count) {
  app.platform.media.picker.setSelection(Array(count).fill({ type: 'photo' }));
  await pressButton('Attach');
  await pressButton(/library/i);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled(),
  );
}

it('sends trimmed text and clears the field', async () => {
  const { bruno, chatId } = await renderComposer();

  await sendMessage('  Oi, Bruno \n');
  await screen.findByRole('button', { name: /Sent$/ });

  expect(await bruno.readContents(chatId)).toMatchObject([
    { text: 'Oi, Bruno' },
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('does not send blank text', async () => {
  await renderComposer();

  await fillField('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps text above the limit and says how much to cut', async () => {
  await renderComposer();

  await fillField('Message', 'a'.repeat(4003));

  expect(
    screen.getByText('This message is 3 characters too long.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('asks for the notification permission only after the first message', async () => {
  const { permissions } = (await renderComposer()).app.platform;
  expect(await permissions.getStatus('notifications')).toBe('undetermined');

  await sendMessage('Oi');

  await waitFor(async () =>
    expect(await permissions.getStatus('notifications')).toBe('granted'),
  );
});

it('sends several photos with a caption as one message', async () => {
  const { app, bruno, chatId } = await renderComposer();
  await attachPhotos(app, 2);

  await sendMessage('Cheguei!');
  await screen.findByRole('button', { name: /Sent$/ });

  expect(await bruno.readContents(chatId)).toMatchObject([
    { text: 'Cheguei!', attachments: [{ type: 'photo' }, { type: 'photo' }] },
  ]);
});

it('removes an attachment before sending', async () => {
  const { app } = await renderComposer();
  await attachPhotos(app, 1);

  await pressButton('Remove attachment 1');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('names the limit instead of offering a tenth attachment', async () => {
  const { app } = await renderComposer();
  await attachPhotos(app, 9);

  await pressButton('Attach');

  expect(await screen.findByText(/up to 9 attachments/)).toBeOnTheScreen();
});

it('asks before leaving with unsent attachments', async () => {
  const { app } = await renderComposer();
  await attachPhotos(app, 1);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('cancels a queued upload', async () => {
  const { app } = await renderComposer();
  app.api.on('POST', '/media', () => new Promise(() => undefined));
  await attachPhotos(app, 1);
  await pressButton('Send');

  await pressButton('Cancel upload');

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});
