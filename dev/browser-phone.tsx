import { type ReactElement, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { App } from '@/app';
import { darkTheme, lightTheme } from '@/config/theme';
import { PhoneShell } from '@/navigation/phone-shell';

import { HIDE_DEV_BAR_KEY } from './presets';
import { createBrowserPhonePlatform } from './stand-ins/browser-phone-platform';
import { DevBar } from './tools/dev-bar';
import { PresetSessionLoader } from './tools/preset-session-loader';

const MAX_PHONE_WIDTH = 430;

/** The phone app in a browser tab, with stand-ins for what a browser lacks. */
export function BrowserPhone({ apiUrl }: { apiUrl: string }): ReactElement {
  const { colors } = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [platform] = useState(createBrowserPhonePlatform);
  const hasDevBar = localStorage.getItem(HIDE_DEV_BAR_KEY) === null;

  const shell = (
    <PhoneShell basePath="phone">{hasDevBar && <DevBar />}</PhoneShell>
  );

  return (
    <View style={[styles.page, { backgroundColor: colors.border }]}>
      <View style={styles.phone}>
        <App
          platform={platform}
          apiUrl={apiUrl}
          shell={<PresetSessionLoader>{shell}</PresetSessionLoader>}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PHONE_WIDTH,
    overflow: 'hidden',
  },
});
