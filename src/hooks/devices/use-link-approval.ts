import { useMutation } from '@tanstack/react-query';

import { useAcknowledgeDevice } from '@/hooks/account/use-new-device';
import { useAccount } from '@/hooks/app/use-account';
import { type ScannedLink, scanLink } from '@/services/devices/link-approval';

interface LinkApproval {
  /** Whether a code is being checked, confirmed or explained. */
  hasCode: boolean;
  link: ScannedLink | undefined;
  scanError: Error | null;
  approvalError: Error | null;
  isApproving: boolean;
  scan: (text: string) => void;
  approve: (link: ScannedLink, transferHistory: boolean) => void;
  reset: () => void;
}

export function useLinkApproval(onLinked: () => void): LinkApproval {
  const { api, desktopLinking } = useAccount();
  const acknowledgement = useAcknowledgeDevice();

  const scan = useMutation({
    mutationFn: (text: string) => scanLink(api, text),
  });
  const approval = useMutation({
    mutationFn: (input: { link: ScannedLink; transferHistory: boolean }) =>
      desktopLinking.linkDesktop(input.link, input.transferHistory),
    onSuccess: (device) => acknowledgement.mutate(device.id),
  });

  return {
    hasCode: !scan.isIdle,
    link: scan.data,
    scanError: scan.error,
    approvalError: approval.error,
    isApproving: approval.isPending,
    scan: scan.mutate,
    approve: (link, transferHistory) =>
      approval.mutate({ link, transferHistory }, { onSuccess: onLinked }),
    reset() {
      scan.reset();
      approval.reset();
    },
  };
}
