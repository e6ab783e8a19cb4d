import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, typography } from '@/config/theme';

import { Pressable } from './pressable';
import { Text } from './text';

const VERTICAL_PADDING = (sizes.touchTarget - typography.label.lineHeight) / 2;

interface Props {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A text action that takes one line of layout and has a full touch target. */
export function Link({ label, onPress, disabled }: Props): ReactElement {
  return (
    <Pressable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Text variant="label" color={disabled ? 'textSecondary' : 'primaryText'}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    marginVertical: -VERTICAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: spacing.sm,
  },
});
