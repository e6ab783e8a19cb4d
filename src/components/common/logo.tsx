import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { spacing, type ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface Props {
  size?: number;
  withName?: boolean;
  color?: ColorName;
}

/** The drawing of assets/illustrations/logo.svg, in theme colors. */
export function Logo({
  size = 34,
  withName = false,
  color = 'primaryText',
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = colors[color];

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={styles.logo}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Path
          d="M10.5 32.3A34 34 0 1 1 10.5-32.3"
          fill="none"
          stroke={fill}
          strokeWidth={9}
        />
        <Circle cx={10.5} cy={32.3} r={12} fill={fill} />
        <Circle cx={-27.5} cy={20} r={12} fill={fill} />
        <Circle cx={-27.5} cy={-20} r={12} fill={fill} />
        <Circle cx={10.5} cy={-32.3} r={12} fill={fill} />
        <Circle cx={34} cy={0} r={13} fill={colors.accent} />
      </Svg>
      {withName && (
        <Text variant="heading" style={styles.name}>
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { fontSize: 24, lineHeight: 30 },
});
