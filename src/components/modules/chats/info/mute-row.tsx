import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import { showErrorToast } from '@/components/ui/toast';
import { useSetMuted } from '@/hooks/messaging/use-chat-mutations';
import type { ChatDetails } from '@/services/messaging/view-models';

export function MuteRow({ chat }: { chat: ChatDetails }): ReactElement {
  const { t } = useTranslation();
  const setMuted = useSetMuted(chat.id);

  return (
    <SwitchRow
      icon="notifications-off-outline"
      title={t('chatInfo.mute')}
      value={setMuted.isPending ? setMuted.variables : chat.isMuted}
      onValueChange={(isMuted) =>
        void setMuted.mutateAsync(isMuted).catch(showErrorToast)
      }
    />
  );
}
