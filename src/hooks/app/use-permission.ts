import { useCallback, useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '@/platform/permissions';
import { logError } from '@/utils/log-error';

import { useIsForeground } from './use-is-foreground';
import { usePlatform } from './use-platform';

export interface Permission {
  /** `null` until the system has answered. */
  status: PermissionStatus | null;
  request(): Promise<PermissionStatus>;
}

/** Tracks a permission, including changes that the user makes in the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = usePlatform();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions.getStatus(name).then(
      (currentStatus) => {
        // Android reports `undetermined` after a first refusal, which would prompt again.
        setStatus((previousStatus) =>
          previousStatus === 'denied' && currentStatus === 'undetermined'
            ? previousStatus
            : currentStatus,
        );
      },
      (error: unknown) => {
        logError(`Could not read the ${name} permission`, error);
        setStatus('undetermined');
      },
    );
  }, [isForeground, name, permissions]);

  const request = useCallback(async () => {
    const answer = await permissions.request(name);
    setStatus(answer);
    return answer;
  }, [name, permissions]);

  return { status, request };
}
