import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextInput } from '@/components/ui/text-input';
import { showToast } from '@/components/ui/toast';
import type { QrCameraProps } from '@/platform/qr-camera';

import { getDesktopLinkCode } from './desktop-link-code';

/** A camera for the browser phone. It scans pasted text, or the code of a desktop tab. */
export function PastedQrCamera({ onScan }: QrCameraProps): ReactElement {
  function scanDesktopTab(): void {
    const code = getDesktopLinkCode();
    if (code === null) {
      showToast(`Open ${location.origin} in another tab first.`, 'neutral');
    } else {
      onScan(code);
    }
  }

  return (
    <View style={styles.camera}>
      <TextInput
        aria-label="QR code text"
        placeholder="Paste the code's text"
        value=""
        onChangeText={onScan}
        style={styles.input}
      />
      <View style={styles.action}>
        <Button
          size="small"
          label="Scan the desktop tab"
          onPress={scanDesktopTab}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, justifyContent: 'center', backgroundColor: '#3B3437' },
  input: { height: 120, textAlign: 'center' },
  action: { alignItems: 'center' },
});
