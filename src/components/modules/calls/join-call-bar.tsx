import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFirstName } from '@/components/modules/chats/message-summary';
import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { MAX_CALL_PARTICIPANTS } from '@/config/calls';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useCalls, useCallsState, useLiveCall } from '@/hooks/calls/use-calls';
import { createStyles } from '@/hooks/use-theme';

/** Shows the conversation's live call, unless this device is in a call. */
export function JoinCallBar({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deviceId, userId } = useAccount();
  const { joinCall } = useCalls();
  const call = useLiveCall(conversationId);
  const isInCall = useCallsState(({ current }) => current !== null);

  if (!call || isInCall) {
    return null;
  }

  const { participants } = call;
  const occupancy = t('calls.status.occupancy', {
    count: participants.length,
    limit: MAX_CALL_PARTICIPANTS,
  });
  const isOnOtherDevice = participants.some(
    (participant) =>
      participant.user.id === userId && participant.deviceId !== deviceId,
  );
  const names = participants.map(({ user }) => getFirstName(user)).join(', ');

  return (
    <View style={styles.bar}>
      <IconCircle icon="videocam" tone="success" size={36} filled />
      <View style={styles.lines}>
        <Text variant="small" weight="bold" numberOfLines={1}>
          {t('calls.joinBar.title')}
        </Text>
        <Text variant="caption" color="success" numberOfLines={1}>
          {`${occupancy} · ${isOnOtherDevice ? t('calls.joinBar.otherDevice') : names}`}
        </Text>
      </View>
      <Button
        size="small"
        label={t('calls.join')}
        onPress={() => joinCall({ conversationId, callId: call.id })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.successSurface,
  },
  lines: { flex: 1 },
}));
