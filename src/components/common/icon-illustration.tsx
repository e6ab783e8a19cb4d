import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { radii, shadows } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  icon: IconName;
  accentIcon?: IconName;
}

/** Two tilted tiles on a disc: the default picture of an empty or failed state. */
export function IconIllustration({
  icon,
  accentIcon = 'sparkles',
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.disc}>
      <View style={[styles.tile, styles.mainTile]}>
        <Icon name={icon} size={42} color="onPrimary" />
      </View>
      <View style={[styles.tile, styles.accentTile]}>
        <Icon name={accentIcon} size={22} color="onAccent" />
      </View>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 164,
    height: 164,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
  tile: { alignItems: 'center', justifyContent: 'center' },
  mainTile: {
    width: 84,
    height: 84,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
    boxShadow: shadows.high,
    transform: [{ rotate: '-6deg' }],
  },
  accentTile: {
    position: 'absolute',
    top: 16,
    right: 6,
    width: 48,
    height: 48,
    borderRadius: 18,
    backgroundColor: colors.accent,
    transform: [{ rotate: '10deg' }],
  },
  dot: {
    position: 'absolute',
    bottom: 22,
    left: 10,
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
