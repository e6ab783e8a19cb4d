import { maxBy } from 'es-toolkit';

import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';

import type { Mesh } from './mesh';

const POLL_INTERVAL_MS = 600;
/** Below this, a level is background noise. */
const MIN_SPEECH_LEVEL = 0.02;

/** Reports the loudest peer, or null in silence. With one peer there is nobody to tell apart. */
export function trackActiveSpeaker(
  { links }: Mesh,
  onChange: (participantId: string | null) => void,
): Unsubscribe {
  let speakerId: string | null = null;

  async function updateSpeaker(): Promise<void> {
    const levels = await Promise.all(
      [...(links.size > 1 ? links : [])].map(async ([id, link]) => ({
        id,
        level: await link.getAudioLevel(),
      })),
    );
    const speakers = levels.filter(({ level }) => level >= MIN_SPEECH_LEVEL);
    const loudestId = maxBy(speakers, ({ level }) => level)?.id ?? null;

    if (loudestId !== speakerId) {
      speakerId = loudestId;
      onChange(speakerId);
    }
  }

  const timer = setInterval(() => {
    updateSpeaker().catch((error) =>
      logError('Reading audio levels failed', error),
    );
  }, POLL_INTERVAL_MS);

  return () => clearInterval(timer);
}
