import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ColorSchemeContext } from '@/hooks/use-theme';

import { ViewerGallery, type ViewerGalleryProps } from './viewer-gallery';

/** Shows `items` full screen while it is mounted. Android back and Escape call `onClose`. */
export function MediaViewer(props: ViewerGalleryProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <ColorSchemeContext value="dark">
          <ViewerGallery {...props} />
        </ColorSchemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
