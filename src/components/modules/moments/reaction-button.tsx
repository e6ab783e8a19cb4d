import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, sizes } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  icon: IconName;
  count: number;
  label: string;
  isActive?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function ReactionButton({
  icon,
  count,
  label,
  isActive = false,
  ...handlers
}: Props): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'primaryText' : 'textSecondary';

  return (
    <Pressable aria-label={label} {...handlers} style={styles.touchTarget}>
      <View style={[styles.pill, isActive && styles.active]}>
        <Icon name={icon} size={18} color={color} />
        {count > 0 && (
          <Text variant="small" weight="bold" color={color}>
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.primarySurface },
}));
