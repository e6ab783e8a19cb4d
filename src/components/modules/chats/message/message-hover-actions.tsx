import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  HOVER_ACTION_SIZE,
  HoverActions,
} from '@/components/common/hover-actions';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/config/theme';
import type { ChatMessage } from '@/services/messaging/view-models';

import type { MessageHandlers } from './message-handlers';

/** The space that a row leaves beside its bubble for these actions. */
export const HOVER_ACTIONS_WIDTH = 2 * HOVER_ACTION_SIZE + spacing.gutter;

interface Props {
  message: ChatMessage;
  isHovered: boolean;
  canRespond: boolean;
  handlers: MessageHandlers;
}

/** Stands beside the bubble, in place of the phone's swipe and long press. */
export function MessageHoverActions({
  message,
  isHovered,
  canRespond,
  handlers,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <HoverActions
      isHovered={isHovered}
      style={[styles.actions, message.isOwn ? styles.leading : styles.trailing]}
    >
      {canRespond && (
        <IconButton
          icon="arrow-undo-outline"
          size={HOVER_ACTION_SIZE}
          label={t('desktop.hover.reply')}
          onPress={() => handlers.startReply(message)}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        size={HOVER_ACTION_SIZE}
        label={t('desktop.hover.messageActions')}
        onPress={() => handlers.openActions(message.id)}
      />
    </HoverActions>
  );
}

const styles = StyleSheet.create({
  actions: { top: 0, bottom: 0, paddingHorizontal: spacing.sm },
  leading: { right: '100%', flexDirection: 'row-reverse' },
  trailing: { left: '100%' },
});
