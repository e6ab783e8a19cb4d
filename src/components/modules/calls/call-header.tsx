import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VerifiedBadge } from '@/components/common/verified-badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MAX_CALL_PARTICIPANTS } from '@/config/calls';
import { sizes, spacing } from '@/config/theme';
import { useCallStatus } from '@/hooks/calls/use-call-status';
import { useCalls } from '@/hooks/calls/use-calls';
import type { ChatDetails } from '@/services/messaging/view-models';
import type { CurrentCall } from '@/state/call-store';

interface Props {
  current: CurrentCall;
  chat: ChatDetails | null;
  /** False while the middle of the screen names the chat. */
  hasTitle: boolean;
  onToggleParticipants: () => void;
}

function CallTitle({ current, chat }: Pick<Props, 'current' | 'chat'>) {
  const { t } = useTranslation();
  const status = useCallStatus(current);
  const occupancy = t('calls.status.occupancy', {
    count: current.call?.participants.length ?? 1,
    limit: MAX_CALL_PARTICIPANTS,
  });

  return (
    <>
      <View style={styles.line}>
        <Text
          role="heading"
          variant="label"
          numberOfLines={1}
          style={styles.name}
        >
          {chat?.title}
        </Text>
        {chat?.peer?.isVerified && <VerifiedBadge />}
      </View>
      <View style={styles.line}>
        <Icon name="lock-closed" size={11} />
        <Text variant="caption" numberOfLines={1}>
          {chat?.type === 'group' ? `${status} · ${occupancy}` : status}
        </Text>
      </View>
    </>
  );
}

export function CallHeader({
  current,
  chat,
  hasTitle,
  onToggleParticipants,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { setMinimized } = useCalls();

  return (
    <View style={styles.header}>
      <IconButton
        variant="plain"
        icon="chevron-down"
        label={t('calls.controls.minimize')}
        onPress={() => setMinimized(true)}
      />
      <View style={styles.title}>
        {hasTitle && <CallTitle current={current} chat={chat} />}
      </View>
      <View style={styles.trailing}>
        {chat?.type === 'group' && (
          <IconButton
            variant="plain"
            icon="people-outline"
            label={t('calls.controls.participants')}
            onPress={onToggleParticipants}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1, alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  trailing: { width: sizes.touchTarget },
});
