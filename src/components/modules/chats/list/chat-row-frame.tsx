import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { formatListTimestamp } from '@/i18n/format-date';
import type { ChatSummary } from '@/services/messaging/view-models';

import { ChatAvatar } from '../chat-avatar';

interface Props {
  chat: ChatSummary;
  timestamp: string;
  isUnread?: boolean;
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** The second line. */
  children: ReactNode;
}

/** The layout that chat rows and message search results share. */
export function ChatRowFrame({
  chat,
  timestamp,
  isUnread = false,
  isSelected = false,
  children,
  ...pressHandlers
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      {...pressHandlers}
      feedback="highlight"
      style={[styles.row, isSelected && styles.selected]}
    >
      <ChatAvatar chat={chat} size={sizes.chatAvatar} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <UserName name={chat.title} verified={chat.peer?.isVerified} />
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'semibold'}
            color={isUnread ? 'primaryText' : 'textSecondary'}
            style={styles.timestamp}
          >
            {formatListTimestamp(timestamp)}
          </Text>
        </View>
        <View style={styles.detailLine}>{children}</View>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.chatRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  selected: { backgroundColor: colors.primarySurface },
  lines: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  timestamp: { flexShrink: 0 },
  detailLine: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
