import { skipToken, useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/app/use-app-services';
import {
  claimLinkRequest,
  createLinkRequest,
  type LinkRequest,
  type LinkStatus,
} from '@/services/devices/link-request';

const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;

export interface LinkRequestState {
  /** The text of the QR code, once there is one. */
  code: string | undefined;
  isScanned: boolean;
  error: Error | null;
  /** Replaces the code with a new one. */
  retry: () => void;
}

/** Keeps a valid QR code on screen, and signs in when a phone approves it. A hidden tab makes no request. */
export function useLinkRequest(): LinkRequestState {
  const services = useAppServices();
  const requestQuery = useQuery({
    queryKey: ['link-request'],
    queryFn: () => createLinkRequest(services),
    gcTime: 0,
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      !state.data && state.error ? RETRY_INTERVAL_MS : false,
  });
  const request = requestQuery.data;

  async function pollRequest(current: LinkRequest): Promise<LinkStatus> {
    const status = await claimLinkRequest(services, current);
    if (status === 'expired') {
      await requestQuery.refetch();
    }

    return status;
  }

  const statusQuery = useQuery({
    queryKey: ['link-status', request?.linkId],
    queryFn: request ? () => pollRequest(request) : skipToken,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data === 'approved' ? false : POLL_INTERVAL_MS,
  });

  return {
    code: request?.code,
    isScanned: statusQuery.data === 'scanned',
    error: requestQuery.error ?? statusQuery.error,
    retry: () => void requestQuery.refetch(),
  };
}
