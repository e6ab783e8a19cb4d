import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextInput } from '@/components/ui/text-input';
import type { QrCameraProps } from '@/platform/qr-camera';

/** A camera for the browser phone: pasted text counts as a scanned code. */
export function PastedQrCamera({ onScan }: QrCameraProps): ReactElement {
  return (
    <View style={styles.camera}>
      <TextInput
        aria-label="QR code text"
        placeholder="Paste the code's text"
        value=""
        onChangeText={onScan}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, justifyContent: 'center', backgroundColor: '#3B3437' },
  input: { height: 200, textAlign: 'center' },
});
