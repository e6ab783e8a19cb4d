import type { IconName } from '@/components/ui/icon';
import type { Schemas } from '@/services/api/types';

export function getDeviceIcon({ platform }: Schemas['Device']): IconName {
  return platform === 'desktop' ? 'laptop-outline' : 'phone-portrait-outline';
}
