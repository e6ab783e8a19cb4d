import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ColorSchemeContext } from '@/hooks/use-theme';

interface Props {
  /** Runs on Android's back action and on Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole app in the dark theme, including any open sheet or viewer. */
export function CallModal({ onRequestClose, children }: Props): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      {/* Takes a browser's initial focus, so that a key meant for the composer presses no button. */}
      <View tabIndex={-1} style={styles.content}>
        {children}
      </View>
    </ColorSchemeContext>
  );

  // iOS does not present a modal while another is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }

  return (
    <Modal
      navigationBarTranslucent
      statusBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
