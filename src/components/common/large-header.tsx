import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';

interface Props {
  title: string;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The header of a tab's root screen. */
export function LargeHeader({ title, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});
