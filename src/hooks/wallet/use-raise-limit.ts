import { useAppNavigation } from '@/hooks/app/use-app-navigation';

/** Returns the action of every "Raise limit" control. */
export function useRaiseLimit(): () => void {
  const navigation = useAppNavigation();

  return () => navigation.navigate('WalletLimits');
}
