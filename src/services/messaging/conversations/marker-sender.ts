import type { Schemas } from '@/services/api/types';

import { reportBackgroundError } from '../background-errors';
import type { MessagingContext } from '../messaging-context';

type Marker = Schemas['UpdateMarkerRequest'];

export type SendMarker = (marker: Marker) => void;

/**
 * Sends delivered and read markers one at a time, and only the highest of those
 * that wait. A lost marker needs no retry: the next synchronization sees that
 * the server's count is behind, and sends it again.
 */
export function createMarkerSender({ socket }: MessagingContext): SendMarker {
  const pendingMarkers = new Map<string, Marker>();
  let isSending = false;

  async function sendPendingMarkers(): Promise<void> {
    isSending = true;
    for (const [key, marker] of pendingMarkers) {
      pendingMarkers.delete(key);
      await socket
        .emitWithAck('message:status', marker)
        .catch(reportBackgroundError);
    }
    isSending = false;
  }

  return (marker) => {
    const key = `${marker.status}:${marker.conversationId}`;
    const pendingNumber = pendingMarkers.get(key)?.sequenceNumber ?? 0;
    if (marker.sequenceNumber > pendingNumber) {
      pendingMarkers.set(key, marker);
    }

    if (!isSending) {
      void sendPendingMarkers();
    }
  };
}
