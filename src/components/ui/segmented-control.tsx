import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Pressable } from './pressable';
import { Text } from './text';

interface Props<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="small"
              weight="bold"
              align="center"
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  selected: {
    backgroundColor: isDark ? colors.border : colors.surfaceRaised,
    boxShadow: shadows.low,
  },
}));
