import InCallManager from 'react-native-incall-manager';

import type { CallAudio } from '../calls';
import { startCallService } from './call-service';

/** Selects the files that `sounds` of the expo-notifications plugin in app.json bundles. */
const BUNDLED_SOUND = '_BUNDLE_';
const UNTIL_STOPPED = -1;

/** Alternates pauses and vibrations. It is played once, so it outlasts the ring timeout. */
const VIBRATION_PATTERN_MS = Array.from({ length: 50 }, () => 1_000);

export const nativeCallAudio: CallAudio = {
  startRingtone() {
    // The default category obeys the iOS silent switch.
    InCallManager.startRingtone(
      BUNDLED_SOUND,
      VIBRATION_PATTERN_MS,
      'default',
      UNTIL_STOPPED,
    );
    return () => InCallManager.stopRingtone();
  },

  startRingback() {
    InCallManager.startRingback(BUNDLED_SOUND);
    return () => InCallManager.stopRingback();
  },

  startSession() {
    InCallManager.start({ media: 'video' });
    const stopService = startCallService();

    return () => {
      InCallManager.stop();
      stopService();
    };
  },

  setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
};
