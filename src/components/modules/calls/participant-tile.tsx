import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { getFirstName } from '@/components/modules/chats/message-summary';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/config/theme';
import { usePlatform } from '@/hooks/app/use-platform';
import type { CallTile } from '@/hooks/calls/use-call-tiles';
import { createStyles } from '@/hooks/use-theme';
import { i18n } from '@/i18n/i18n';

/** `background` fills the screen under the controls, and `floating` is the small self view. */
type Variant = 'grid' | 'background' | 'floating';

interface Props {
  tile: CallTile;
  variant: Variant;
  avatarSize: number;
  style?: StyleProp<ViewStyle>;
}

export function getTileName({ isOwn, user }: CallTile): string {
  return isOwn ? i18n.t('common.you') : user.displayName;
}

/** Returns the participant's states in words, such as "Muted". */
export function listTileStates(tile: CallTile): string[] {
  const isConnected = tile.status === 'connected';

  return compact([
    tile.status !== 'connected' && i18n.t(`calls.status.${tile.status}`),
    tile.isSpeaking && i18n.t('calls.participant.speaking'),
    tile.isMuted && i18n.t('calls.participant.muted'),
    isConnected && !tile.videoTrack && i18n.t('calls.participant.cameraOff'),
  ]);
}

export function NameTag({ tile }: { tile: CallTile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.nameTag}>
      {tile.isMuted && <Icon name="mic-off" size={14} color="onPrimary" />}
      <Text
        variant="caption"
        weight="bold"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        {tile.isOwn ? t('common.you') : getFirstName(tile.user)}
      </Text>
    </View>
  );
}

export function ParticipantTile({
  tile,
  variant,
  avatarSize,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device, webRtc } = usePlatform();
  const { user, status, videoTrack } = tile;
  const isBackground = variant === 'background';
  // A wide window would crop most of a phone's upright picture.
  const fit = isBackground && device.type === 'desktop' ? 'contain' : 'cover';

  return (
    <View
      accessible
      role="img"
      aria-label={[getTileName(tile), ...listTileStates(tile)].join(', ')}
      style={[styles.tile, isBackground && styles.background, style]}
    >
      {videoTrack && status === 'connected' ? (
        <webRtc.VideoView
          track={videoTrack}
          fit={fit}
          isMirrored={tile.isMirrored}
          isOverlay={variant === 'floating'}
        />
      ) : (
        <Avatar
          id={user.id}
          name={user.displayName}
          photoUrl={user.avatarUrl}
          size={status === 'connected' ? avatarSize : avatarSize * 0.8}
        />
      )}
      {status !== 'connected' && (
        <Text
          variant={isBackground ? 'body' : 'caption'}
          color={status === 'reconnecting' ? 'warning' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.status}
        >
          {t(`calls.status.${status}`)}
        </Text>
      )}
      {!isBackground && (
        <View style={styles.nameTagFrame}>
          <NameTag tile={tile} />
        </View>
      )}
      {tile.isSpeaking && !isBackground && <View style={styles.speakerRing} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderRadius: 0,
    backgroundColor: 'transparent',
  },
  status: { marginTop: spacing.xs, marginBottom: spacing.gutter },
  nameTagFrame: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
  },
  nameTag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  name: { flexShrink: 1 },
  speakerRing: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: colors.success,
    borderRadius: radii.card,
  },
}));
