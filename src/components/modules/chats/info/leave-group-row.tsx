import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useLeaveGroup } from '@/hooks/messaging/use-chat-mutations';
import { getErrorMessage } from '@/i18n/error-message';
import type { ChatDetails } from '@/services/messaging/view-models';

interface Props {
  chat: ChatDetails;
  /** Whether leaving promotes another member. */
  isLastAdmin: boolean;
}

export function LeaveGroupRow({ chat, isLastAdmin }: Props): ReactElement {
  const { t } = useTranslation();
  const leaveGroup = useLeaveGroup(chat.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    leaveGroup.reset();
  }

  return (
    <>
      <ListRow
        destructive
        icon="log-out-outline"
        title={t('chatInfo.group.leave')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('chatInfo.group.leaveTitle', { name: chat.title })}
        description={t(
          `chatInfo.group.${isLastAdmin ? 'leaveAsLastAdmin' : 'leaveDescription'}`,
        )}
        confirmLabel={t('chatInfo.group.leave')}
        loading={leaveGroup.isPending}
        error={leaveGroup.error ? getErrorMessage(leaveGroup.error) : undefined}
        onConfirm={() =>
          leaveGroup.mutate(undefined, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    </>
  );
}
