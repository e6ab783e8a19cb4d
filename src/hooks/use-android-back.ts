import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back action for as long as the caller is mounted. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useLatestCallback(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }

    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );

    return () => subscription.remove();
  }, [handleBack]);
}
