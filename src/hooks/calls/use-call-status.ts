import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@/i18n/format-date';
import type { CurrentCall } from '@/state/call-store';

const TICK_INTERVAL_MS = 1_000;

/** Returns the call's state in words, or its running time once it has been answered. */
export function useCallStatus(current: CurrentCall): string {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (!current.call) {
    return t('calls.status.connecting');
  }
  if (!current.isSocketConnected) {
    return t('calls.status.reconnecting');
  }
  if (current.answeredAtMs === null) {
    return t('calls.status.ringing');
  }
  return formatDuration(Math.max(nowMs - current.answeredAtMs, 0) / 1000);
}
