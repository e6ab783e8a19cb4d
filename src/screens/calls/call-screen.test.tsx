import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ApiError } from '@/services/api/api-error';
import {
  buildParticipant,
  createCallScenario,
} from '@test/calls/call-scenario';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function renderChat(peerCount = 1) {
  const scenario = await createCallScenario(createTestApp(), peerCount);
  await scenario.app.render(`chats/${scenario.conversationId}`);
  await screen.findByRole('button', { name: 'Start video call' });

  return scenario;
}

async function renderCall(peerCount = 1) {
  const scenario = await renderChat(peerCount);
  await act(scenario.joinLast);

  return scenario;
}

async function toggleSwitch(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
}

const findTile = (name: string) => screen.findByRole('img', { name });

describe('starting and answering', () => {
  it('rings from the conversation header', async () => {
    await renderChat();

    await pressButton('Start video call');

    expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
  });

  it('joins the ringing call on Accept', async () => {
    const { ring } = await renderChat();
    act(ring);

    await pressButton('Accept');

    expect(await findTile('Bruno Lima, Connecting…')).toBeOnTheScreen();
  });

  it("shows a verified participant's badge in the participant list", async () => {
    const { announceCall, getState } = await renderCall(2);
    const [peer, ...others] = getState().current.call.participants;
    const verifiedPeer = { ...peer, user: { ...peer.user, isVerified: true } };
    act(() => void announceCall({ participants: [verifiedPeer, ...others] }));

    await pressButton('People in the call');

    expect(screen.getByRole('img', { name: 'Verified' })).toBeOnTheScreen();
  });

  it('closes the ringing screen on Decline', async () => {
    const { ring } = await renderChat();
    act(ring);
    await screen.findByText('Incoming video call');

    await pressButton('Decline');

    expect(screen.queryByText('Incoming video call')).toBeNull();
  });

  it('opens the ringing screen from the tap on a push', async () => {
    const { app, bruno, conversationId, updateCall } =
      await createCallScenario(createTestApp());
    await app.render();
    act(() => app.socket.setConnected(false));
    updateCall({
      ownStatus: 'ringing',
      participants: [buildParticipant(bruno)],
    });

    await act(async () => {
      app.platform.notifications.simulateTap({ type: 'call', conversationId });
      app.socket.setConnected(true);
    });

    expect(await screen.findByText('Incoming video call')).toBeOnTheScreen();
  });

  it('says "Call is full" when Join is refused', async () => {
    const { announceCall, app, peers } = await renderChat(8);
    app.socket.onEmit('call:join', () => {
      throw new ApiError({ code: 'call_full', message: 'full' });
    });
    const participants = peers.map((peer) => buildParticipant(peer));
    act(() => announceCall({ state: 'active', participants }));

    await pressButton('Join');

    expect(await screen.findByText('Call is full')).toBeOnTheScreen();
  });

  it.each([
    ['missed', 'No answer'],
    ['declined', 'Call declined'],
    ['busy', 'Busy on another call'],
  ])('tells the caller that the call was %s', async (outcome, expectedText) => {
    const { endCall, joinCall } = await renderChat();
    await act(joinCall);

    act(() => endCall(outcome));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('rings nobody without the microphone, and links to Settings', async () => {
    const { app } = await renderChat();
    app.platform.permissions.setAnswer('microphone', 'denied');

    await pressButton('Start video call');
    await pressButton('Open Settings');

    expect(app.platform.links.settingsOpenCount).toBe(1);
    expect(app.socket.getEmittedPayloads('call:join')).toEqual([]);
  });

  it('calls with audio only when the camera is denied', async () => {
    const { app } = await renderChat();
    app.platform.permissions.setAnswer('camera', 'denied');

    await pressButton('Start video call');

    expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
    expect(app.socket.getEmittedPayloads('call:join')).toMatchObject([
      { media: { isMicrophoneOn: true, isCameraOn: false } },
    ]);
  });
});

describe('in a call', () => {
  it('shows a tile for each of eight participants', async () => {
    await renderCall(7);

    expect(screen.getAllByRole('img', { name: /Connecting|You/ })).toHaveLength(
      8,
    );
    expect(screen.getByText(/8 of 8/)).toBeOnTheScreen();
  });

  it('marks a muted peer whose camera is off', async () => {
    const { announceCall, bruno, ownParticipant, webRtc } = await renderCall();
    const media = { isMicrophoneOn: false, isCameraOn: false };

    act(() => {
      webRtc.connections[0].options.onStateChange('connected');
      announceCall({
        participants: [buildParticipant(bruno, media), ownParticipant],
      });
    });

    expect(await findTile('Bruno Lima, Muted, Camera off')).toBeOnTheScreen();
  });

  it('disables the microphone track on Mute', async () => {
    const { webRtc } = await renderCall();

    await toggleSwitch('Mute');

    expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
    expect(webRtc.connections[0].localTracks.audio.enabled).toBe(false);
  });

  it('sends the back camera after Flip', async () => {
    const { webRtc } = await renderCall();

    await pressButton('Flip');

    await waitFor(() =>
      expect(webRtc.connections[0].localTracks.video.facing).toBe(
        'environment',
      ),
    );
  });

  it('moves the sound to the earpiece when Speaker is turned off', async () => {
    const { app } = await renderCall();

    await toggleSwitch('Speaker');

    expect(app.platform.callAudio.isSpeakerOn).toBe(false);
  });

  it('minimizes to a bar that returns to the call', async () => {
    await renderCall();

    await pressButton('Minimize call');
    expect(screen.queryByRole('switch', { name: 'Camera' })).toBeNull();
    await pressButton('Return to call');

    expect(screen.getByRole('switch', { name: 'Camera' })).toBeOnTheScreen();
  });

  it('reads a message that arrived behind the call only once minimized', async () => {
    const { account, bruno, conversationId } = await renderCall();
    const getUnreadCount = () =>
      account.messaging.store.getState().conversations[conversationId]
        .unreadCount;

    await act(() => bruno.sendText(conversationId, 'Olha o link'));
    await screen.findByText('Olha o link', { includeHiddenElements: true });
    expect(getUnreadCount()).toBe(1);

    await pressButton('Minimize call');
    await waitFor(() => expect(getUnreadCount()).toBe(0));
  });

  if (Platform.OS === 'android') {
    it('minimizes on Android back', async () => {
      const { getState } = await renderCall();

      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

      expect(getState().current.isMinimized).toBe(true);
    });
  }
});
