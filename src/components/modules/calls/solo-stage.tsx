import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/hooks/app/use-platform';
import { useCallStatus } from '@/hooks/calls/use-call-status';
import type { CallTile } from '@/hooks/calls/use-call-tiles';
import { createStyles } from '@/hooks/use-theme';
import type { ChatDetails } from '@/services/messaging/view-models';
import type { CurrentCall } from '@/state/call-store';

import { GradientBackdrop } from './call-frame';
import { CallIdentity } from './call-identity';

interface Props {
  current: CurrentCall;
  chat: ChatDetails | null;
}

/** The user's own dimmed picture, behind a call that has nobody else in it. */
export function SoloBackdrop({ ownTile }: { ownTile: CallTile }): ReactElement {
  const styles = useStyles();
  const { webRtc } = usePlatform();
  const { videoTrack, isMirrored } = ownTile;

  if (!videoTrack) {
    return <GradientBackdrop />;
  }

  return (
    <>
      <webRtc.VideoView
        track={videoTrack}
        fit="cover"
        isMirrored={isMirrored}
      />
      <View style={styles.scrim} />
    </>
  );
}

export function SoloStage({ current, chat }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useCallStatus(current);

  if (current.answeredAtMs === null || !current.isSocketConnected) {
    return <CallIdentity chat={chat} status={status} isRinging />;
  }

  return (
    <CallIdentity
      chat={chat}
      status={t('calls.status.alone')}
      detail={t('calls.status.aloneDetail')}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
