import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDesktopWindow } from '@/hooks/desktop/use-desktop-window';

import { useCallsState } from './use-calls';

/** Shows a system notification for as long as an unfocused desktop rings. */
export function useCallNotification(): void {
  const { t } = useTranslation();
  const desktopWindow = useDesktopWindow();
  const callerName = useCallsState(
    ({ calls, incomingCallId }) =>
      incomingCallId && calls[incomingCallId]?.startedBy.displayName,
  );

  useEffect(() => {
    if (!callerName || !desktopWindow || desktopWindow.hasFocus()) {
      return undefined;
    }

    return desktopWindow.showNotification({
      tag: 'incoming-call',
      title: callerName,
      body: t('calls.incoming.direct'),
      // The click focuses the window, which already shows the ringing screen.
      onClick: () => undefined,
    });
  }, [callerName, desktopWindow, t]);
}
