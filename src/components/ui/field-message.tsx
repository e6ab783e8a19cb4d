import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { Icon } from './icon';
import { Text } from './text';

interface Props {
  error?: string;
  hint?: string;
  centered?: boolean;
}

/** The line under an input: its error, or else its hint. */
export function FieldMessage({
  error,
  hint,
  centered = false,
}: Props): ReactElement | null {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (error) {
    return (
      <View style={[styles.error, centered && styles.centered]}>
        <Icon name="alert-circle" size={18} color="danger" />
        <Text role="alert" variant="small" color="danger" style={styles.text}>
          {error}
        </Text>
      </View>
    );
  }

  return hint ? (
    <Text
      variant="small"
      color="textSecondary"
      align={centered ? 'center' : undefined}
    >
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
