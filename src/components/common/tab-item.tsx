import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, useBadgeLabel } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE, radii } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  selected: boolean;
  badgeCount?: number;
  onPress: () => void;
}

export function TabItem({
  label,
  icon,
  selectedIcon,
  selected,
  badgeCount = 0,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const accessibilityLabel = useBadgeLabel(label, badgeCount);
  const color = selected ? 'primaryText' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-label={accessibilityLabel}
      aria-selected={selected}
      onPress={() => onPress()}
      style={styles.item}
    >
      <View style={[styles.indicator, selected && styles.selectedIndicator]}>
        <Icon name={selected ? selectedIcon : icon} size={23} color={color} />
        <View style={styles.badge}>
          <Badge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: radii.input,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.primarySurface },
  badge: { position: 'absolute', top: -5, left: 34 },
}));
