import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { getFirstName } from '@/components/modules/chats/message-summary';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useCall } from '@/hooks/calls/use-call';
import { useCalls } from '@/hooks/calls/use-calls';
import { createStyles } from '@/hooks/use-theme';
import { formatTime } from '@/i18n/format-date';
import type { ChatMessage } from '@/services/messaging/view-models';

import { summarizeCall } from './call-summary';

const AVATAR_SIZE = 30;

interface Props {
  callId: string;
  message: ChatMessage;
  isInGroup: boolean;
  canCall: boolean;
}

/** A call in a conversation. A live call can be joined, and a missed one returned. */
export function CallEntry({
  callId,
  message,
  isInGroup,
  canCall,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { joinCall } = useCalls();
  const { title, detail, icon, tone } = summarizeCall(useCall(callId));
  const { conversationId, isOwn, sender } = message;

  const isLive = tone === 'success';
  // A stray tap must not ring a whole group.
  const canCallBack = canCall && tone === 'danger' && !isInGroup;
  const hasSender = isInGroup && !isOwn;
  const Card = (canCall && isLive) || canCallBack ? Pressable : View;

  return (
    <View role="listitem" style={[styles.row, isOwn && styles.own]}>
      {hasSender && sender && (
        <Avatar
          id={sender.id}
          name={sender.displayName}
          photoUrl={sender.avatarUrl}
          size={AVATAR_SIZE}
        />
      )}
      <Card
        onPress={() =>
          joinCall({ conversationId, callId: isLive ? callId : undefined })
        }
        style={styles.card}
      >
        <IconCircle
          icon={icon}
          tone={tone === 'neutral' ? 'primary' : tone}
          size={40}
        />
        <View style={styles.lines}>
          <Text variant="label">{title}</Text>
          <View style={styles.detailLine}>
            <Text
              variant="caption"
              color={canCallBack ? 'primaryText' : 'textSecondary'}
              style={styles.detail}
            >
              {compact([
                hasSender && getFirstName(sender),
                canCallBack ? t('calls.entry.callBack') : detail,
              ]).join(' · ')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatTime(message.createdAt)}
            </Text>
          </View>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingVertical: 3,
    paddingHorizontal: spacing.md,
  },
  own: { justifyContent: 'flex-end' },
  card: {
    minWidth: 216,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
  detailLine: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  detail: { flexShrink: 1 },
}));
