import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/error-boundary';
import { ToastHost } from '@/components/ui/toast';
import { fontAssets } from '@/config/fonts';
import { createStyles } from '@/hooks/use-theme';
import { i18n, selectLanguage } from '@/i18n/i18n';

void SplashScreen.preventAutoHideAsync();

/**
 * Everything that the shared components need. Sheets render in this provider's
 * portal, so it must be mounted below every context that their content reads.
 */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const language = selectLanguage(useLocales());
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app remains usable with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  // Android changes the device language without restarting the app.
  useEffect(() => {
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }, [language]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <BottomSheetModalProvider>
              {isReady && children}
            </BottomSheetModalProvider>
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
