import { useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/app/use-account';

export function useIsBalanceHidden(): boolean {
  const { isBalanceHidden } = useAccount().wallet;

  return useSyncExternalStore(isBalanceHidden.subscribe, isBalanceHidden.get);
}
