import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import {
  addDevices,
  fillField,
  pressButton,
  pressSheetButton,
} from '../support/auth';
import {
  expectStatus,
  getMessage,
  openChat,
  sendMessage,
} from '../support/chats';
import { expect, test } from '../support/fixtures';

const TEXT = 'O segredo do pudim é o banho-maria';

test('acceptance check 2: B sees the text, and the database holds only ciphertext', async ({
  server,
  createUser,
  openPhone,
  t,
}) => {
  const { page: anaPage } = await openPhone(await createUser('ana'));
  const { page: brunoPage } = await openPhone(await createUser('bruno'));
  await openChat(anaPage, 'New chat');
  await anaPage.getByRole('searchbox').fill('bruno.l');
  await openChat(anaPage, 'Bruno Lima');

  await sendMessage(anaPage, t, TEXT);

  await expectStatus(getMessage(anaPage, TEXT), 'Delivered');
  await openChat(brunoPage, TEXT);
  await expect(getMessage(brunoPage, TEXT)).toBeVisible();
  await expectStatus(getMessage(anaPage, TEXT), 'Read');

  const rows = await server.queryDatabase(
    'SELECT ciphertext, to_jsonb(messages)::text AS json FROM messages',
  );
  expect(rows).toHaveLength(1);
  const [{ ciphertext, json }] = rows;
  expect(ciphertext.length).toBeGreaterThan(TEXT.length);
  expect(json).not.toContain('pudim');
  expect(json).not.toContain(Buffer.from('pudim').toString('hex'));
});

test('acceptance check 4: a message composed offline is sending, then sent', async ({
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const chatId = await openDirectChat(ana.account, bruno.account);
  await bruno.disconnect();
  const phone = await openPhone(ana, { path: `chats/${chatId}` });
  await expect(phone.page.getByText('Say hello')).toBeVisible();
  await phone.goOffline();

  await sendMessage(phone.page, t, TEXT);
  await expectStatus(getMessage(phone.page, TEXT), 'Sending');
  await phone.goOnline();

  await expectStatus(getMessage(phone.page, TEXT), 'Sent');
});

test('the history and the queue survive an offline restart', async ({
  createUser,
  openPhone,
  t,
}) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const chatId = await openDirectChat(ana.account, bruno.account);
  await sendText(bruno.account, chatId, 'Qual é o segredo?');
  const phone = await openPhone(ana, { path: `chats/${chatId}` });
  const { page } = phone;
  await expect(getMessage(page, 'Qual é o segredo?')).toBeVisible();
  await phone.goOffline();
  await sendMessage(page, t, TEXT);
  await pressButton(page, 'Back');
  await expect(page.getByRole('img', { name: 'Sending' })).toBeVisible();

  await phone.restart();
  await openChat(page, 'Bruno Lima');

  await expect(getMessage(page, 'Qual é o segredo?')).toBeVisible();
  await expectStatus(getMessage(page, TEXT), 'Sending');
  await phone.goOnline();
  await expectStatus(getMessage(page, TEXT), 'Delivered');
});

test('a contact saved without the ninth digit or the area code is found', async ({
  createUser,
  openPhone,
}) => {
  await createUser('bruno');
  await createUser('carla');
  const { page } = await openPhone(await createUser('ana'), {
    path: 'new-chat',
    contacts: [
      { id: '1', name: 'Bruninho', phoneNumbers: ['99000-0002'] },
      { id: '2', name: 'Carla Rio', phoneNumbers: ['(21) 9000-0003'] },
      { id: '3', name: 'Pizzaria', phoneNumbers: ['*144', '3333-4444'] },
    ],
  });

  await pressButton(page, 'Find my contacts');

  await expect(page.getByText('@bruno.lima · Bruninho')).toBeVisible();
  await expect(page.getByText('@carla · Carla Rio')).toBeVisible();
});

test('a user who allows nobody to find them by phone is not listed', async ({
  createUser,
  openPhone,
}) => {
  const bruno = await createUser('bruno');
  const brunoPhone = await openPhone(bruno, { path: 'me/privacy' });
  const saveResponse = brunoPhone.page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await brunoPhone.page
    .getByRole('radiogroup', { name: 'Who can find me by phone' })
    .getByRole('radio', { name: 'Nobody' })
    .click();
  await saveResponse;

  const { page } = await openPhone(await createUser('ana'), {
    path: 'new-chat',
    contacts: [{ id: '1', name: 'Bruno', phoneNumbers: [bruno.login.phone] }],
    permissions: { contacts: 'granted' },
  });

  await expect(page.getByText('No contacts here yet')).toBeVisible();
});

test.describe('with both phones in the chat', () => {
  async function openBothPhones(createUser, openPhone) {
    const ana = await createUser('ana');
    const bruno = await createUser('bruno');
    const chatId = await openDirectChat(ana.account, bruno.account);
    await sendText(bruno.account, chatId, 'Oi, Ana');
    const path = `chats/${chatId}`;
    const { page: anaPage } = await openPhone(ana, { path });
    const { page: brunoPage } = await openPhone(bruno, { path });
    await expectStatus(getMessage(brunoPage, 'Oi, Ana'), 'Read');

    return { anaPage, brunoPage, bruno };
  }

  test('typing shows on the other side', async ({ createUser, openPhone }) => {
    const { anaPage, brunoPage } = await openBothPhones(createUser, openPhone);

    await fillField(anaPage, 'Message', 'Oi');

    await expect(
      brunoPage.getByRole('button', { name: 'typing…' }),
    ).toBeVisible();
  });

  test('becoming friends in the chat reveals presence', async ({
    createUser,
    openPhone,
  }) => {
    const { anaPage, brunoPage } = await openBothPhones(createUser, openPhone);

    await pressButton(anaPage, 'Add friend');
    await pressButton(brunoPage, 'Accept');

    await expect(anaPage.getByText('online')).toBeVisible();
    await expect(anaPage.getByRole('button', { name: 'Block' })).toBeHidden();
  });

  test('a block closes the composer on both sides until Unblock', async ({
    createUser,
    openPhone,
  }) => {
    const { anaPage, brunoPage } = await openBothPhones(createUser, openPhone);

    await pressButton(anaPage, 'Block');
    await pressSheetButton(anaPage, 'Block');
    await expect(
      brunoPage.getByText("This person isn't available."),
    ).toBeVisible();
    await pressButton(anaPage, 'Unblock');

    await expect(brunoPage.getByRole('textbox')).toBeVisible();
  });

  test('both see the same safety number', async ({ createUser, openPhone }) => {
    const { anaPage, brunoPage } = await openBothPhones(createUser, openPhone);

    await openChat(anaPage, 'Bruno Lima');
    await pressButton(anaPage, 'Safety number');
    await openChat(brunoPage, 'Ana Souza');
    await pressButton(brunoPage, 'Safety number');

    await expect(anaPage.getByRole('list')).toHaveText(/^\d{60}$/);
    const expectedNumber = await anaPage.getByRole('list').textContent();
    await expect(brunoPage.getByRole('list')).toHaveText(expectedNumber);
  });

  test('a new device of the peer raises a notice', async ({
    server,
    createUser,
    openPhone,
    t,
  }) => {
    const { anaPage, bruno } = await openBothPhones(createUser, openPhone);
    await addDevices(server, bruno.login, ['Galaxy S24']);

    await sendMessage(anaPage, t, 'Celular novo?');

    await expect(getMessage(anaPage, 'added a new device')).toBeVisible();
  });
});
