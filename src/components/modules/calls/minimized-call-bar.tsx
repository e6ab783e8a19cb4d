import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { lightTheme, radii, sizes, spacing } from '@/config/theme';
import { useCallStatus } from '@/hooks/calls/use-call-status';
import { useCalls } from '@/hooks/calls/use-calls';
import { useChat } from '@/hooks/messaging/use-chat';
import { createStyles } from '@/hooks/use-theme';
import type { CurrentCall } from '@/state/call-store';

/** Sits above every screen, and covers the top inset. */
export function MinimizedCallBar({
  current,
}: {
  current: CurrentCall;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const calls = useCalls();
  const { chat } = useChat(current.conversationId);
  const status = useCallStatus(current);
  const isMuted = current.localMedia.microphone !== 'on';

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <Pressable
        role="switch"
        aria-label={t('calls.controls.mute')}
        aria-checked={isMuted}
        onPress={calls.toggleMicrophone}
        style={styles.control}
      >
        <Icon name={isMuted ? 'mic-off' : 'mic'} size={20} color="onPrimary" />
      </Pressable>
      <Pressable
        aria-label={t('calls.returnToCall')}
        onPress={() => calls.setMinimized(false)}
        style={styles.summary}
      >
        <Icon name="videocam" size={16} color="onPrimary" />
        <Text
          variant="small"
          weight="bold"
          color="onPrimary"
          numberOfLines={1}
          style={styles.title}
        >
          {chat?.title}
        </Text>
        <Text variant="small" color="onPrimary">
          {status}
        </Text>
      </Pressable>
      <Pressable
        aria-label={t('calls.controls.leave')}
        onPress={() => void calls.leaveCall()}
        style={styles.control}
      >
        <View style={styles.hangUp}>
          <Icon name="call" size={16} color="onPrimary" />
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: lightTheme.colors.success,
  },
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  hangUp: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.callHangUp,
    transform: [{ rotate: '135deg' }],
  },
}));
