import type { HistoryTransfer } from '@/services/devices/history-transfers';
import type { LinkCode } from '@/services/devices/link-code';

export const LINK_CODE: LinkCode = {
  linkId: '3f2b8c1e-5d4a-4c6b-9e7f-0a1b2c3d4e5f',
  keys: {
    encryptionPublicKey: 'hSDwCYkwp1R0i33ctD73Wg2/Og0mOBr066SpjqqbTmo=',
    signingPublicKey: '11qYAYKxCrfVS/7TyWQHOg7hcvPapiMlrwIaaPcHURo=',
  },
};

export function buildHistoryTransfer(
  overrides: Partial<HistoryTransfer> = {},
): HistoryTransfer {
  return {
    deviceId: 'desktop',
    encryptionPublicKey: LINK_CODE.keys.encryptionPublicKey,
    sourceDeviceId: 'device-of-user-ana',
    status: 'running',
    transferredCount: 0,
    totalCount: 200,
    ...overrides,
  };
}
