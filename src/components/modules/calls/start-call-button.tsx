import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useCalls } from '@/hooks/calls/use-calls';
import { useIsOnline } from '@/hooks/use-is-online';
import type { ChatDetails } from '@/services/messaging/view-models';

interface Props {
  chat: ChatDetails;
  label?: string;
}

/** Absent from a chat that the user cannot write to. */
export function StartCallButton({ chat, label }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { joinCall } = useCalls();
  const isOnline = useIsOnline();

  if (chat.conversation.sendRestriction !== null) {
    return null;
  }

  return (
    <IconButton
      icon="videocam-outline"
      label={label ?? t('calls.start')}
      disabled={!isOnline}
      onPress={() => joinCall({ conversationId: chat.id })}
    />
  );
}
