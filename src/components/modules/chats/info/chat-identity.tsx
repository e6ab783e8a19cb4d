import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerifiedBadge } from '@/components/common/verified-badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { ChatDetails } from '@/services/messaging/view-models';

interface Props {
  chat: ChatDetails;
  avatar: ReactNode;
  subtitle: string;
}

/** The picture and name at the top of an info screen. */
export function ChatIdentity({ chat, avatar, subtitle }: Props): ReactElement {
  return (
    <View style={styles.identity}>
      {avatar}
      <View style={styles.name}>
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.title}
        >
          {chat.title}
        </Text>
        {chat.peer?.isVerified && <VerifiedBadge size={22} />}
      </View>
      <Text color="textSecondary" align="center">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.md,
  },
  title: { flexShrink: 1, fontSize: 24, lineHeight: 30 },
});
