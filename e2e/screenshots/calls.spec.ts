import type { Page } from '@playwright/test';

import { declineCall, joinCall } from '../../dev/messaging/call-client';
import {
  createGroupChat,
  openDirectChat,
  sendText,
} from '../../dev/messaging/messaging-client';
import { pressButton } from '../support/auth';
import {
  acceptCall,
  EIGHT_LOGIN_IDS,
  getTiles,
  instrumentCalls,
  replaceCapture,
  reportConnectionFailure,
  toggleControl,
} from '../support/calls';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

const PHOTO_NAMES = ['sunset', 'beach', 'town', 'hills', 'plant', 'coffee'];

test.beforeEach(() => test.slow());

async function waitForVideos(page: Page, videoCount: number): Promise<void> {
  await page.waitForFunction(
    (count) =>
      [...document.querySelectorAll('video')].filter(
        ({ readyState }) => readyState >= HTMLMediaElement.HAVE_CURRENT_DATA,
      ).length === count,
    videoCount,
    { timeout: 60_000 },
  );
}

async function prepareCapture(page: Page, index: number): Promise<void> {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await replaceCapture(page, PHOTO_NAMES[index % 6], index === 1);
}

/** Lets a page connect only to the first participant, which saves 42 of the 56 streams. */
async function connectToFirstPeerOnly(page: Page): Promise<void> {
  await instrumentCalls(page);
  await page.evaluate(() => {
    const { addIceCandidate } = RTCPeerConnection.prototype;

    RTCPeerConnection.prototype.addIceCandidate = async function (candidate) {
      if (this === window.callConnections[0]) {
        await addIceCandidate.call(this, candidate);
      }
    };
  });
}

test('a call of two', async ({ createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const chatId = await openDirectChat(ana.account, bruno.account);
  await sendText(bruno.account, chatId, 'Pode falar agora?');
  await joinCall(bruno.account, chatId);
  await bruno.account.calls.leaveCall();
  const phone = await openPhone(ana, { path: `chats/${chatId}` });
  const peer = await openPhone(bruno, { path: `chats/${chatId}` });
  const { page } = phone;
  await instrumentCalls(page);
  await prepareCapture(page, 0);
  await prepareCapture(peer.page, 1);

  await pressButton(page, t('calls.start'));
  await waitForVideos(page, 1);
  await expect(page.getByText(t('calls.status.ringing'))).toBeVisible();
  await captureScreen(page, 'calls/outgoing');
  await captureScreen(peer.page, 'calls/incoming');

  await pressButton(peer.page, t('calls.incoming.decline'));
  await expect(page.getByText(t('calls.ending.declined.title'))).toBeVisible();
  await captureScreen(page, 'calls/declined');

  await pressButton(page, t('calls.callAgain'));
  await acceptCall(peer.page, t);
  await waitForVideos(page, 2);
  await captureScreen(page, 'calls/layout-2');

  await toggleControl(peer.page, t('calls.controls.camera'));
  await toggleControl(peer.page, t('calls.controls.mute'));
  await toggleControl(page, t('calls.controls.mute'));
  await waitForVideos(page, 1);
  await captureScreen(page, 'calls/camera-off');

  await phone.goOffline();
  await reportConnectionFailure(page);
  await captureScreen(page, 'calls/reconnecting');
  await phone.goOnline();

  await pressButton(page, t('calls.controls.minimize'));
  await captureScreen(page, 'calls/minimized');

  await pressButton(page, t('calls.returnToCall'));
  await pressButton(peer.page, t('calls.controls.leave'));
  await expect(page.getByText(t('calls.status.alone'))).toBeVisible();
  await captureScreen(page, 'calls/layout-1');

  await pressButton(page, t('calls.controls.leave'));
  await captureScreen(page, 'calls/entries');

  await pressButton(page, t('common.back'));
  await captureScreen(page, 'calls/chat-list');
});

test('denied permissions', async ({ createUser, openPhone, t }) => {
  const ana = await createUser('ana');
  const bruno = await createUser('bruno');
  const chatId = await openDirectChat(ana.account, bruno.account);
  const { page } = await openPhone(ana, {
    path: `chats/${chatId}`,
    permissions: { microphone: 'denied', camera: 'denied' },
  });

  await pressButton(page, t('calls.start'));
  await expect(page.getByText(t('common.openSettings'))).toBeVisible();
  await captureScreen(page, 'calls/microphone-denied');

  await pressButton(page, t('common.notNow'));
  await page.evaluate(() =>
    localStorage.setItem('stand-in:permission:microphone', 'granted'),
  );
  await joinCall(bruno.account, chatId);
  await acceptCall(page, t);
  await expect(getTiles(page)).toHaveCount(2);
  await captureScreen(page, 'calls/camera-denied');
});

test('group layouts', async ({ createUser, openPhone, t }) => {
  const [pedro, ...users] = await Promise.all(
    ['pedro', ...EIGHT_LOGIN_IDS].map(createUser),
  );
  const members = users.map(({ account }) => account);
  const groupId = await createGroupChat(pedro.account, 'Ubatuba', members);
  const path = `chats/${groupId}`;

  async function openMember(user, index) {
    const phone = await openPhone(user, { path });
    if (index > 0) {
      await connectToFirstPeerOnly(phone.page);
    }
    await prepareCapture(phone.page, index);
    return phone;
  }

  // A member is rung during the first 45 seconds, and sees the Join bar after that.
  async function enterCall(memberPage) {
    const getButton = (key) =>
      memberPage.getByRole('button', { name: t(key), exact: true });
    await getButton('calls.join').waitFor({ state: 'attached' });
    await getButton('calls.incoming.accept')
      .or(getButton('calls.join'))
      .last()
      .click();
  }

  const phone = await openMember(users[0], 0);
  const { page } = phone;
  const secondPhone = await openMember(users[1], 1);
  await pressButton(page, t('calls.start'));
  await declineCall(pedro.account);
  await captureScreen(secondPhone.page, 'calls/incoming-group');
  await acceptCall(secondPhone.page, t);

  let videoCount = 2;
  for (let index = 2; index < users.length; index += 1) {
    const member = await openMember(users[index], index);
    await enterCall(member.page);
    await expect(getTiles(page)).toHaveCount(index + 1);

    if (index === 3 || index === 6) {
      await toggleControl(member.page, t('calls.controls.camera'));
      await toggleControl(member.page, t('calls.controls.mute'));
    } else {
      videoCount += 1;
    }
    await pressButton(member.page, t('calls.controls.minimize'));
    await waitForVideos(page, videoCount);
    await captureScreen(page, `calls/layout-${index + 1}`);
  }

  await pressButton(page, t('calls.controls.participants'));
  await captureScreen(page, 'calls/participants');
  await pressButton(page, t('common.close'));

  const ninth = (await openPhone(pedro, { path })).page;
  await expect(ninth.getByText(t('calls.joinBar.title'))).toBeVisible();
  await captureScreen(ninth, 'calls/join-bar');
  await pressButton(ninth, t('calls.join'));
  await expect(ninth.getByText(t('calls.ending.full.title'))).toBeVisible();
  await captureScreen(ninth, 'calls/full');

  await page.setViewportSize({ width: 1280, height: 768 });
  await captureScreen(page, 'calls/layout-8-wide');
});

test('the desktop', async ({ createUser, openDesktop, openPhone, t }) => {
  const [ana, bruno, carla, rafael] = await Promise.all(
    ['ana', 'bruno', 'carla', 'rafael'].map(createUser),
  );
  const desktop = await openDesktop(ana, { path: 'calls' });
  const { page } = desktop;
  await expect(page.getByText(t('calls.list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'calls/desktop-empty');

  await joinCall(ana.account, await openDirectChat(ana.account, carla.account));
  await declineCall(carla.account);
  await joinCall(
    rafael.account,
    await openDirectChat(rafael.account, ana.account),
  );
  await rafael.account.calls.leaveCall();

  const chatId = await openDirectChat(ana.account, bruno.account);
  const peer = await openPhone(bruno, { path: `chats/${chatId}` });
  await prepareCapture(page, 0);
  await prepareCapture(peer.page, 1);
  await pressButton(peer.page, t('calls.start'));
  await expect(page.getByText(t('calls.incoming.direct'))).toBeVisible();
  await captureScreen(page, 'calls/desktop-incoming');

  await acceptCall(page, t);
  await waitForVideos(page, 2);
  await captureScreen(page, 'calls/desktop-call');

  await pressButton(page, t('calls.controls.minimize'));
  await captureScreen(page, 'calls/desktop-list');
});
