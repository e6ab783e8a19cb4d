import { type ReactNode, useEffect } from 'react';

import { useAppServices } from '@/hooks/app/use-app-services';
import { useSessionState } from '@/hooks/app/use-session-state';

import { type PresetSession, SESSION_KEY } from '../presets';
import { importTestLoginKeys } from '../test-logins/test-logins';

/** Signs in with the session that a test preset, before `children` open the initial URL. */
export function PresetSessionLoader({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { session } = useAppServices();
  const { status } = useSessionState();
  const presetJson = localStorage.getItem(SESSION_KEY);

  useEffect(() => {
    if (status === 'signed_in') {
      localStorage.removeItem(SESSION_KEY);
    } else if (status === 'signed_out' && presetJson !== null) {
      const { loginId, ...credentials }: PresetSession = JSON.parse(presetJson);

      void importTestLoginKeys(loginId).then((deviceKeys) =>
        session.start({ ...credentials, deviceKeys }),
      );
    }
  }, [presetJson, session, status]);

  return presetJson === null || status === 'signed_in' ? children : null;
}
