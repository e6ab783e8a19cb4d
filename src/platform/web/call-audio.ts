import { Asset } from 'expo-asset';

import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';

import ringback from '../../../assets/sounds/incallmanager_ringback.mp3';
import ringtone from '../../../assets/sounds/incallmanager_ringtone.mp3';
import type { CallAudio } from '../calls';

function startLoop(sound: number): Unsubscribe {
  const audio = new Audio(Asset.fromModule(sound).uri);
  audio.loop = true;
  // A browser refuses sound until the user has interacted with the page.
  audio.play().catch((error) => logError('A call tone did not play', error));

  return () => audio.pause();
}

/** A browser leaves the choice of audio output to the system. */
export const webCallAudio: CallAudio = {
  startRingtone: () => startLoop(ringtone),
  startRingback: () => startLoop(ringback),
  startSession: () => () => undefined,
  setSpeakerOn: () => undefined,
};
