import {
  markChatRead,
  openDirectChat,
  sendText,
} from '../../dev/messaging/messaging-client';
import {
  getMessage,
  openChat,
  scrollTimeline,
  sendMessage,
} from '../support/chats';
import { expect, test as base } from '../support/fixtures';

const MESSAGE_COUNT = 80;
const JUMP_BUTTON = { name: 'Jump to latest' };

/** Bruno has sent "Recado 1." to "Recado 80.", which is more than a page. */
const test = base.extend({
  chat: async ({ createUser }, use) => {
    const ana = await createUser('ana');
    const bruno = await createUser('bruno');
    const id = await openDirectChat(bruno.account, ana.account);
    const messageIds = [];
    for (let number = 1; number <= MESSAGE_COUNT; number += 1) {
      messageIds.push(await sendText(bruno.account, id, `Recado ${number}.`));
    }

    await use({ id, path: `chats/${id}`, ana, bruno, messageIds });
  },
  readChatPage: async ({ chat, openPhone }, use) => {
    await markChatRead(chat.ana.account, chat.id);
    const { page } = await openPhone(chat.ana, { path: chat.path });
    await expect(getMessage(page, 'Recado 80.')).toBeInViewport();

    await use(page);
  },
});

/** Returns the vertical position of `locator` once it has stopped moving. */
async function getSettledPosition(locator) {
  await locator.hover({ trial: true });

  return (await locator.boundingBox()).y;
}

test('a chat opens at its first unread message', async ({
  chat,
  openPhone,
}) => {
  await markChatRead(chat.ana.account, chat.id);
  for (let number = 1; number <= 30; number += 1) {
    await sendText(chat.bruno.account, chat.id, `Novidade ${number}.`);
  }

  const { page } = await openPhone(chat.ana, { path: chat.path });

  await expect(getMessage(page, '30 unread messages')).toBeInViewport();
  await expect(
    page.getByRole('button', { name: 'Jump to latest, 30 new' }),
  ).toBeVisible();
});

test('a reader at the end follows a new message', async ({
  chat,
  readChatPage: page,
}) => {
  await sendText(chat.bruno.account, chat.id, 'Novidade');

  await expect(getMessage(page, 'Novidade')).toBeInViewport({ ratio: 0.9 });
});

test('a new message does not move a reader who has scrolled up', async ({
  chat,
  readChatPage: page,
}) => {
  await scrollTimeline(page, -600);
  await expect(page.getByRole('button', JUMP_BUTTON)).toBeVisible();
  const anchor = getMessage(page, 'Recado 58.');
  const expectedPosition = await getSettledPosition(anchor);

  await sendText(chat.bruno.account, chat.id, 'Novidade');
  const jumpButton = page.getByRole('button', {
    name: 'Jump to latest, 1 new',
  });
  await expect(jumpButton).toBeVisible();

  expect(await getSettledPosition(anchor)).toBeCloseTo(expectedPosition, -1);
  await jumpButton.click();
  await expect(getMessage(page, 'Novidade')).toBeInViewport();
});

test('an older page does not move the reader', async ({
  readChatPage: page,
}) => {
  let releaseRequest;
  const isReleased = new Promise((resolve) => (releaseRequest = resolve));
  await page.route(/messages\?.*before=/, async (route) => {
    await isReleased;
    await route.continue();
  });
  await scrollTimeline(page, -10_000);
  const anchor = getMessage(page, 'Recado 35.');
  await expect(anchor).toBeInViewport();
  const expectedPosition = await getSettledPosition(anchor);

  releaseRequest();
  await expect(getMessage(page, 'Recado 30.')).toBeAttached();

  await expect(anchor).toBeInViewport();
  expect(await getSettledPosition(anchor)).toBeCloseTo(expectedPosition, -1);
});

test('the newest message stays above a growing composer', async ({
  readChatPage: page,
}) => {
  await page.getByRole('textbox').fill('linha\n'.repeat(6));

  await expect(getMessage(page, 'Recado 80.')).toBeInViewport({ ratio: 0.9 });
});

test('sending scrolls to the own message', async ({
  readChatPage: page,
  t,
}) => {
  await scrollTimeline(page, -900);
  await expect(page.getByRole('button', JUMP_BUTTON)).toBeVisible();

  await sendMessage(page, t, 'Li tudo');

  await expect(getMessage(page, 'Li tudo')).toBeInViewport();
});

test('a quote jumps to a message on an older page', async ({
  chat,
  readChatPage: page,
}) => {
  await sendText(chat.bruno.account, chat.id, 'Lembra?', chat.messageIds[9]);

  await page.getByRole('button', { name: 'Recado 10.' }).click();

  await expect(getMessage(page, 'Recado 11.')).toBeInViewport();
});

test('a search result opens at its message', async ({ readChatPage: page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('searchbox').fill('RECÁDO 45');

  await openChat(page, 'Recado 45.');

  await expect(getMessage(page, 'Recado 45.')).toBeInViewport();
});
