import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import type { Schemas } from '@/services/api/types';
import type { JsonStore } from '@/services/storage/json-store';

import { useDevices } from './use-devices';

const STORAGE_KEY = 'acknowledged-device-ids';
const acknowledgedIdsQueryKey = [STORAGE_KEY] as const;

async function loadAcknowledgedIds(storage: JsonStore): Promise<string[]> {
  return (await storage.get<string[]>(STORAGE_KEY)) ?? [];
}

/**
 * Returns a device that joined the account after this one and that the user has
 * not acknowledged here. It reads the device list, so a missed event hides nothing.
 */
export function useNewDevice(): Schemas['Device'] | undefined {
  const { deviceId, storage } = useAccount();
  const { data: devices } = useDevices();
  const { data: acknowledgedIds } = useQuery({
    queryKey: acknowledgedIdsQueryKey,
    queryFn: () => loadAcknowledgedIds(storage),
  });
  const ownDevice = devices?.find((device) => device.id === deviceId);

  if (!ownDevice || !acknowledgedIds) {
    return undefined;
  }

  return devices?.find(
    (device) =>
      Date.parse(device.createdAt) > Date.parse(ownDevice.createdAt) &&
      !acknowledgedIds.includes(device.id),
  );
}

export function useAcknowledgeDevice(): UseMutationResult<void, Error, string> {
  const { storage, queryClient } = useAccount();

  return useMutation({
    mutationFn: async (deviceId: string) => {
      const deviceIds = [...(await loadAcknowledgedIds(storage)), deviceId];

      await storage.set(STORAGE_KEY, deviceIds);
      queryClient.setQueryData(acknowledgedIdsQueryKey, deviceIds);
    },
  });
}
