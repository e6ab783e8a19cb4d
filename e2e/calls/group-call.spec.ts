import { joinCall } from '../../dev/messaging/call-client';
import { createGroupChat } from '../../dev/messaging/messaging-client';
import { pressButton } from '../support/auth';
import {
  acceptCall,
  EIGHT_LOGIN_IDS,
  expectIncomingMedia,
  getTiles,
  instrumentCalls,
} from '../support/calls';
import { expect, test as base } from '../support/fixtures';
import type { Phone } from '../support/phone';

/** Seven members join from Node, and Ana from the app. Pedro, the ninth, has declined. */
const test = base.extend<{ fullCall: { ana: Phone; pedro: Phone } }>({
  fullCall: async ({ createUser, openPhone, t }, use) => {
    const [pedro, ana, ...others] = await Promise.all(
      ['pedro', ...EIGHT_LOGIN_IDS].map(createUser),
    );
    const members = [ana, ...others].map(({ account }) => account);
    const groupId = await createGroupChat(pedro.account, 'Praia', members);
    const [anaPhone, pedroPhone] = await Promise.all(
      [ana, pedro].map(async (user) => {
        const phone = await openPhone(user, { path: `chats/${groupId}` });
        await instrumentCalls(phone.page);
        return phone;
      }),
    );

    for (const { account } of others) {
      await joinCall(account, groupId);
    }
    await acceptCall(anaPhone.page, t);
    await expect(getTiles(anaPhone.page)).toHaveCount(8);
    await pressButton(pedroPhone.page, 'Decline');

    await use({ ana: anaPhone, pedro: pedroPhone });
  },
});

test('the ninth member who taps Join sees "Call is full"', async ({
  fullCall: { pedro },
}) => {
  await expect(pedro.page.getByText('8 of 8')).toBeVisible();

  await pressButton(pedro.page, 'Join');

  await expect(pedro.page.getByText('Call is full')).toBeVisible();
});

test('a participant of a full call reconnects, and has 8 tiles', async ({
  fullCall: { ana },
}) => {
  await ana.goOffline();
  await expect(ana.page.getByText('Reconnecting… · 8 of 8')).toBeVisible();
  await ana.goOnline();
  await expect(ana.page.getByText(/\d:\d\d · 8 of 8/)).toBeVisible();

  await ana.restart();
  await instrumentCalls(ana.page);
  await pressButton(ana.page, 'Join');

  await expect(getTiles(ana.page)).toHaveCount(8);
});

test('three people each receive video and audio from both peers', async ({
  createUser,
  openPhone,
  t,
}) => {
  const users = await Promise.all(['ana', 'bruno', 'carla'].map(createUser));
  const [admin, ...members] = users.map(({ account }) => account);
  const path = `chats/${await createGroupChat(admin, 'Praia', members)}`;
  const pages = await Promise.all(
    users.map(async (user) => (await openPhone(user, { path })).page),
  );
  await Promise.all(pages.map((page) => instrumentCalls(page)));

  await pressButton(pages[0], 'Start video call');
  await Promise.all(pages.slice(1).map((page) => acceptCall(page, t)));

  for (const page of pages) {
    await expectIncomingMedia(page, 'decodedFrameCount', 2);
    await expectIncomingMedia(page, 'audioEnergy', 2);
  }
});
