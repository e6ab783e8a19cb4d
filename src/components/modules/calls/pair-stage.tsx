import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { shadows, spacing } from '@/config/theme';
import type { CallTile } from '@/hooks/calls/use-call-tiles';
import { createStyles } from '@/hooks/use-theme';

import { ControlScrim, GradientBackdrop } from './call-frame';
import { NameTag, ParticipantTile } from './participant-tile';

interface Props {
  ownTile: CallTile;
  peerTile: CallTile;
  /** The header of a group call does not name the peer. */
  isInGroup: boolean;
}

/** The other person in a call of two, filling the screen. */
export function PairBackdrop({
  peerTile,
}: Pick<Props, 'peerTile'>): ReactElement {
  const hasVideo = peerTile.videoTrack && peerTile.status === 'connected';

  return (
    <>
      {!hasVideo && <GradientBackdrop />}
      <ParticipantTile tile={peerTile} variant="background" avatarSize={132} />
      {hasVideo && <ControlScrim />}
    </>
  );
}

/** The floating self view, and the peer's name and mute mark. */
export function PairStage({
  ownTile,
  peerTile,
  isInGroup,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();

  return (
    <View style={styles.stage}>
      <View aria-hidden style={styles.peerName}>
        {(isInGroup || peerTile.isMuted) && <NameTag tile={peerTile} />}
      </View>
      <ParticipantTile
        tile={ownTile}
        variant="floating"
        avatarSize={48}
        style={[
          styles.selfView,
          width > height ? styles.landscape : styles.portrait,
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stage: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  peerName: { flex: 1, flexDirection: 'row' },
  selfView: {
    borderWidth: 1,
    borderColor: colors.onPrimarySurface,
    boxShadow: shadows.high,
  },
  portrait: { width: '29%', aspectRatio: 0.7 },
  landscape: { width: 240, aspectRatio: 1.6 },
}));
