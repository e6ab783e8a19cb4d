import { useAccount } from '@/hooks/app/use-account';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import type { MediaTrack } from '@/platform/calls';
import { toUserSummary } from '@/services/account/current-user';
import type { ChatUser } from '@/services/messaging/view-models';
import type { CurrentCall, PeerState } from '@/state/call-store';

/** What the call screen shows of one participant. */
export interface CallTile {
  user: Omit<ChatUser, 'username'>;
  isOwn: boolean;
  status: PeerState['status'];
  /** Null while the camera is off. */
  videoTrack: MediaTrack | null;
  isMirrored: boolean;
  isMuted: boolean;
  isSpeaking: boolean;
}

interface CallTiles {
  ownTile: CallTile;
  peerTiles: CallTile[];
}

export function useCallTiles(current: CurrentCall): CallTiles {
  const { userId } = useAccount();
  const { data: ownUser } = useCurrentUser();
  const { call, participantId, localMedia, peers, activeSpeakerId } = current;

  const peerTiles = (call?.participants ?? [])
    .filter(({ id }) => id !== participantId)
    .map(({ id, user, media }) => ({
      user,
      isOwn: false,
      status: peers[id]?.status ?? 'connecting',
      videoTrack: media.isCameraOn ? (peers[id]?.videoTrack ?? null) : null,
      isMirrored: false,
      isMuted: !media.isMicrophoneOn,
      isSpeaking: id === activeSpeakerId,
    }));

  return {
    peerTiles,
    ownTile: {
      user: ownUser
        ? toUserSummary(ownUser)
        : { id: userId, displayName: '', avatarUrl: null, isVerified: false },
      isOwn: true,
      status: 'connected',
      videoTrack: localMedia.videoTrack,
      isMirrored: localMedia.facing === 'user',
      isMuted: localMedia.microphone !== 'on',
      isSpeaking: false,
    },
  };
}
