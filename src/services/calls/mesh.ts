import { partition } from 'es-toolkit';

import type { IceServer, MediaTracks } from '@/platform/calls';
import type { Schemas } from '@/services/api/types';
import type { Call, CallParticipant, PeerState } from '@/state/call-store';
import { logError } from '@/utils/log-error';

import type { CallsContext } from './calls-context';
import { createDescriptionSigner } from './description-signer';
import { getEncodingLimits } from './encoding-limits';
import { createPeerLink, type PeerLink } from './peer-link';

const MAX_EARLY_SIGNAL_COUNT = 500;

interface MeshOptions {
  getIceServers(): IceServer[];
  getLocalTracks(): MediaTracks;
  onChange(peers: Record<string, PeerState>): void;
}

/** One link to every other participant. */
export interface Mesh {
  /** By participant id. */
  links: ReadonlyMap<string, PeerLink>;
  /** Opens a link to each new participant, and closes every link that is not in the list. */
  setParticipants(call: Call, ownId: string): void;
  close(): void;
}

export function createMesh(context: CallsContext, options: MeshOptions): Mesh {
  const { platform, socket } = context;
  const links = new Map<string, PeerLink>();
  const peers = new Map<string, PeerState>();
  /** Signals that arrived before the participant list that names their sender. */
  let earlySignals: Schemas['CallSignal'][] = [];
  let ownParticipantId: string | undefined;

  function publishPeers(): void {
    options.onChange(Object.fromEntries(peers));
  }

  function deliverSignals(signals: Schemas['CallSignal'][]): void {
    const [deliverable, early] = partition(
      signals,
      ({ senderId, recipientId }) =>
        recipientId === ownParticipantId && links.has(senderId),
    );

    earlySignals = early.slice(-MAX_EARLY_SIGNAL_COUNT);
    for (const signal of deliverable) {
      links.get(signal.senderId)?.receiveSignal(signal);
    }
  }

  function openLink(
    call: Call,
    peer: CallParticipant,
    ownId: string,
  ): PeerLink {
    const participantIds = call.participants.map(({ id }) => id);

    return createPeerLink({
      webRtc: platform.webRtc,
      signer: createDescriptionSigner(context, call, peer),
      isOfferer:
        participantIds.indexOf(ownId) > participantIds.indexOf(peer.id),
      getIceServers: options.getIceServers,
      getLocalTracks: options.getLocalTracks,
      getEncodingLimits: () => getEncodingLimits(links.size),
      sendSignal(signal) {
        // A lost signal is made up for by the next offer.
        socket
          .emitWithAck('call:signal', {
            ...signal,
            senderId: ownId,
            recipientId: peer.id,
          })
          .catch((error) => logError('Sending a call signal failed', error));
      },
      onChange(state) {
        peers.set(peer.id, state);
        publishPeers();
      },
    });
  }

  const unsubscribe = socket.on('call:signal', (signal) =>
    deliverSignals([...earlySignals, signal]),
  );

  return {
    links,

    setParticipants(call, ownId) {
      ownParticipantId = ownId;
      const previousLinkCount = links.size;

      for (const [participantId, link] of links) {
        if (!call.participants.some(({ id }) => id === participantId)) {
          link.close();
          links.delete(participantId);
          peers.delete(participantId);
        }
      }
      for (const peer of call.participants) {
        if (peer.id !== ownId && !links.has(peer.id)) {
          links.set(peer.id, openLink(call, peer, ownId));
        }
      }

      if (links.size !== previousLinkCount) {
        links.forEach((link) => link.updateEncodingLimits());
      }
      deliverSignals(earlySignals);
      publishPeers();
    },

    close() {
      unsubscribe();
      links.forEach((link) => link.close());
      links.clear();
    },
  };
}
