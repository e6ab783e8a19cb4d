import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { VerifiedBadge } from '@/components/common/verified-badge';
import { ChatAvatar } from '@/components/modules/chats/chat-avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { ChatDetails } from '@/services/messaging/view-models';

const MAX_AVATAR_SIZE = 132;
/** The avatar's size on a short screen, as a fraction of its height. */
const AVATAR_SIZE_RATIO = 0.16;
const HALO_SCALES = [1.6, 1.27];
const PULSE_DURATION_MS = 900;

interface Props {
  chat: ChatDetails | null;
  status: string;
  detail?: string;
  /** Adds pulsing rings around the avatar and the encryption mark. */
  isRinging?: boolean;
}

function Halos({ size }: { size: number }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    const pulse = withTiming(0.92, { duration: PULSE_DURATION_MS });
    scale.set(withRepeat(pulse, -1, true));
  }, [scale]);

  return (
    <Animated.View style={[styles.centered, pulseStyle]}>
      {HALO_SCALES.map((haloScale) => (
        <View
          key={haloScale}
          style={[
            styles.halo,
            { width: size * haloScale, height: size * haloScale },
          ]}
        />
      ))}
    </Animated.View>
  );
}

/** The chat's avatar and name with the call's state, centered in the free space. */
export function CallIdentity({
  chat,
  status,
  detail,
  isRinging = false,
}: Props): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.min(height * AVATAR_SIZE_RATIO, MAX_AVATAR_SIZE);

  return (
    <View style={styles.identity}>
      <View
        style={{
          width: size,
          height: size,
          marginBottom: size * (isRinging ? 0.4 : 0.15),
        }}
      >
        {isRinging && <Halos size={size} />}
        {chat && <ChatAvatar chat={chat} size={size} />}
      </View>
      <View style={styles.line}>
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          style={styles.lineText}
        >
          {chat?.title}
        </Text>
        {chat?.peer?.isVerified && <VerifiedBadge size={26} />}
      </View>
      <View style={[styles.line, detail !== undefined && styles.separated]}>
        {isRinging && <Icon name="lock-closed" size={14} />}
        <Text
          aria-live="polite"
          variant={detail ? 'heading' : 'body'}
          align="center"
          style={styles.lineText}
        >
          {status}
        </Text>
      </View>
      {detail && (
        <Text color="onPrimaryMuted" align="center" style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  centered: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    opacity: 0.6,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimarySurface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  separated: { marginTop: spacing.lg },
  lineText: { flexShrink: 1 },
  detail: { maxWidth: 280 },
}));
