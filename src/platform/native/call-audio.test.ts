import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { nativeCallAudio } from './call-audio';

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async () => undefined),
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('gives the audio route back when the session stops', () => {
  nativeCallAudio.startSession()();

  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  it('runs a microphone foreground service until the session stops', async () => {
    const stopSession = nativeCallAudio.startSession();
    const [runTask, options] = BackgroundService.start.mock.lastCall;

    stopSession();

    expect(options.foregroundServiceType).toEqual(['microphone']);
    await expect(runTask()).resolves.toBeUndefined();
  });
} else {
  it('starts no background task', () => {
    nativeCallAudio.startSession();

    expect(BackgroundService.start).not.toHaveBeenCalled();
  });
}
