import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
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
      {children}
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
