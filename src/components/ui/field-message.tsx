import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { Icon } from './icon';
import { Text } from './text';

interface Props {
  error?: string;
  hint?: string;
}

/** The line under an input: its error, or else its hint. */
export function FieldMessage({ error, hint }: Props): ReactElement | null {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (error) {
    return (
      <View style={styles.error}>
        <Icon name="alert-circle" size={18} color="danger" />
        <Text role="alert" variant="small" color="danger" style={styles.text}>
          {error}
        </Text>
      </View>
    );
  }

  return hint ? (
    <Text variant="small" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
