// Synthesizes the ringtone and the ringback tone into `assets/sounds/`. Needs ffmpeg.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from './support/environment';

const SAMPLE_RATE_HZ = 44_100;
const BEAT_SECONDS = 0.16;

/** A pentatonic phrase in a 3 + 3 + 2 rhythm, as a start beat and a MIDI note number. */
const MELODY = [
  { beat: 0, note: 74 },
  { beat: 3, note: 81 },
  { beat: 6, note: 78 },
  { beat: 7, note: 81 },
  { beat: 8, note: 83 },
  { beat: 11, note: 81 },
  { beat: 12, note: 78 },
  { beat: 14, note: 86 },
];

function getSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

/** A marimba bar: the fundamental, and a fourth harmonic that decays faster. */
function getNoteSample(note: number, seconds: number): number {
  const frequencyHz = 440 * 2 ** ((note - 69) / 12);
  const attack = Math.min(Math.max(seconds / 0.004, 0), 1);
  const fundamental = getSine(frequencyHz, seconds) * Math.exp(-6 * seconds);
  const harmonic = getSine(4 * frequencyHz, seconds) * Math.exp(-30 * seconds);

  return attack * (0.55 * fundamental + 0.15 * harmonic);
}

function getRingtoneSample(seconds: number): number {
  return MELODY.reduce(
    (sum, { beat, note }) =>
      sum + getNoteSample(note, seconds - beat * BEAT_SECONDS),
    0,
  );
}

/** One second of 425 Hz, with a short fade at each end. */
function getRingbackSample(seconds: number): number {
  const envelope = Math.min(seconds / 0.03, (1 - seconds) / 0.03, 1);

  return 0.2 * Math.max(envelope, 0) * getSine(425, seconds);
}

function writeTone(
  name: string,
  durationSeconds: number,
  getSample: (seconds: number) => number,
): void {
  const samples = Float32Array.from(
    { length: durationSeconds * SAMPLE_RATE_HZ },
    (_, index) => getSample(index / SAMPLE_RATE_HZ),
  );
  const inputArgs = `-f f32le -ac 1 -ar ${SAMPLE_RATE_HZ} -i -`.split(' ');
  const outputPath = path.join(ROOT_DIRECTORY, 'assets/sounds', `${name}.mp3`);

  execFileSync('ffmpeg', ['-y', '-v', 'error', ...inputArgs, outputPath], {
    input: samples,
  });
}

// react-native-incall-manager looks for these file names.
writeTone('incallmanager_ringtone', 4, getRingtoneSample);
writeTone('incallmanager_ringback', 4, getRingbackSample);
