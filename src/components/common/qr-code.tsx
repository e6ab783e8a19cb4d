import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { lightTheme, radii, spacing } from '@/config/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';

import { Logo } from './logo';

const { colors } = lightTheme;
/** The logo covers under 5% of the code, and level M corrects 15%. */
const LOGO_SIZE_RATIO = 0.15;

interface Props {
  value: string;
  /** The accessibility label. */
  label: string;
  size?: number;
}

/** Dark on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 220 }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={value}
        size={size}
        ecl="M"
        color={colors.text}
        backgroundColor={colors.background}
      />
      <View aria-hidden style={styles.logo}>
        <ColorSchemeContext value="light">
          <Logo size={size * LOGO_SIZE_RATIO} />
        </ColorSchemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  logo: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
  },
});
