import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { spacing } from '@/config/theme';
import { useUnreadChatCount } from '@/hooks/messaging/use-unread-chat-count';
import type { ChatFilter } from '@/services/messaging/view-models';

const FILTERS: ChatFilter[] = ['all', 'unread', 'groups'];

interface Props {
  value: ChatFilter;
  onChange: (filter: ChatFilter) => void;
}

export const ChatFilterChips = memo(function ChatFilterChips({
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const unreadChatCount = useUnreadChatCount();

  function getLabel(filter: ChatFilter): string {
    return filter === 'unread' && unreadChatCount > 0
      ? t('chats.filters.unreadWithCount', { count: unreadChatCount })
      : t(`chats.filters.${filter}`);
  }

  return (
    <View role="radiogroup" style={styles.chips}>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={getLabel(filter)}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: 6,
    paddingHorizontal: spacing.gutter,
  },
});
