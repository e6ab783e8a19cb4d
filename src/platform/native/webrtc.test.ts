import { NativeModules } from 'react-native';

// The library's JavaScript runs for real, over a mock of its native module.
const WebRTCModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getUserMedia: jest.fn((_constraints, onSuccess) =>
    onSuccess('stream-1', [{ id: 'track-1', kind: 'video', remote: false }]),
  ),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRelease: jest.fn(),
};
NativeModules.WebRTCModule = WebRTCModule;

const { permissions } = jest.requireActual('react-native-webrtc');
const { nativeWebRtc } = jest.requireActual('./webrtc');

beforeEach(() => {
  jest.spyOn(permissions, 'request').mockResolvedValue(true);
});

it('opens the camera that faces the requested way', async () => {
  await nativeWebRtc.openCamera('environment');

  expect(WebRTCModule.getUserMedia.mock.lastCall[0]).toMatchObject({
    video: { facingMode: 'environment', width: 1280, height: 720 },
  });
});

it('releases the native track, which closes the camera', async () => {
  nativeWebRtc.closeTrack(await nativeWebRtc.openCamera('user'));

  expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track-1');
});
