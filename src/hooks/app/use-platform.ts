import type { Platform } from '@/platform/platform';

import { useAppServices } from './use-app-services';

export function usePlatform(): Platform {
  return useAppServices().platform;
}
