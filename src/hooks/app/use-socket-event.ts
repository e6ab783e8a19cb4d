import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { ServerEvents } from '@/services/socket/socket-events';

import { useAccount } from './use-account';

/** Calls the latest `listener` for each `event` while the component is mounted. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const { socket } = useAccount();
  const handleEvent = useLatestCallback(listener);

  useEffect(() => socket.on(event, handleEvent), [event, socket, handleEvent]);
}
