import { isToday, isYesterday } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { usePresence } from '@/hooks/messaging/use-presence';
import { formatDate, formatTime } from '@/i18n/format-date';

/** Returns null if the user hides their presence from the current user. */
export function usePresenceLabel(userId: string): string | null {
  const { t } = useTranslation();
  const presence = usePresence(userId);

  if (presence?.isOnline) {
    return t('conversation.online');
  }

  if (!presence?.lastSeenAt) {
    return null;
  }

  const { lastSeenAt } = presence;
  const time = formatTime(lastSeenAt);

  if (isToday(lastSeenAt)) {
    return t('conversation.lastSeenToday', { time });
  }

  return isYesterday(lastSeenAt)
    ? t('conversation.lastSeenYesterday', { time })
    : t('conversation.lastSeenOnDate', { date: formatDate(lastSeenAt) });
}
