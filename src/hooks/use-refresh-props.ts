import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** The props of a themed `RefreshControl` that spins until `refresh` resolves. */
export function useRefreshProps(
  refresh: () => Promise<unknown>,
): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  return {
    refreshing,
    tintColor: colors.primaryText,
    colors: [colors.primary],
    async onRefresh() {
      setRefreshing(true);
      await refresh();
      setRefreshing(false);
    },
  };
}
