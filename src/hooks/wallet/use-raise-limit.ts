import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePlatform } from '@/hooks/app/use-platform';

/** Returns the action of every "Raise limit" control. */
export function useRaiseLimit(): () => void {
  const navigation = useAppNavigation();
  // Verification needs the phone's camera, so the desktop only explains the limits.
  const isDesktop = usePlatform().device.type === 'desktop';

  return () =>
    navigation.navigate(isDesktop ? 'WalletLimits' : 'VerifyIdentity');
}
