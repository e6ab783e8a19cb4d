import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/config/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';

const { colors } = darkTheme;
const FRAME_SIZE = 252;
const CORNERS_PATH =
  'M1 20v-8A11 11 0 0 1 12 1h8M80 1h8a11 11 0 0 1 11 11v8' +
  'M99 80v8a11 11 0 0 1-11 11h-8M20 99h-8A11 11 0 0 1 1 88v-8';

interface Props {
  title: string;
  hint: string;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onClose: () => void;
  /** The camera preview. */
  children: ReactNode;
}

export function QrViewfinder({
  title,
  hint,
  isTorchOn,
  onToggleTorch,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <View style={styles.frame}>
          <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
          <Text
            role="heading"
            variant="label"
            align="center"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            variant={isTorchOn ? 'primary' : 'plain'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={onToggleTorch}
          />
        </View>
        <View
          style={[styles.hint, { marginBottom: insets.bottom + spacing.xl }]}
        >
          <Text weight="semibold" align="center">
            {hint}
          </Text>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.background,
  },
  frame: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  title: { flex: 1 },
  hint: {
    marginHorizontal: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});
