// iOS terminates an app when its camera permission changes in Settings. These hooks bring the
// user back to the selfie after that restart.
import { useEffect } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { logError } from '@/utils/log-error';

const SETTINGS_OPENED_AT_KEY = 'verification/settings-opened-at';
const MAX_RETURN_DELAY_MS = 10 * 60_000;

/** Returns a function that opens Settings, and records that while the caller is mounted. */
export function useOpenCameraSettings(): () => Promise<void> {
  const { cache, platform } = useAccount();

  useEffect(() => () => void cache.set(SETTINGS_OPENED_AT_KEY, null), [cache]);

  return async () => {
    await cache.set(SETTINGS_OPENED_AT_KEY, Date.now());
    await platform.links.openSettings();
  };
}

/** Reopens the verification if the app was terminated during a visit to Settings. */
export function useSettingsReturn(): void {
  const { cache } = useAccount();
  const { navigate } = useAppNavigation();

  useEffect(() => {
    async function resumeVerification(): Promise<void> {
      const openedAtMs = await cache.get<number>(SETTINGS_OPENED_AT_KEY);
      if (openedAtMs === null) {
        return;
      }

      await cache.remove(SETTINGS_OPENED_AT_KEY);
      if (Date.now() - openedAtMs < MAX_RETURN_DELAY_MS) {
        navigate('VerifyIdentity', { isResumed: true });
      }
    }

    resumeVerification().catch((error: unknown) =>
      logError('Could not resume the verification', error),
    );
  }, [cache, navigate]);
}
