import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

/** The heading of a section of full-width rows. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="small"
      weight="bold"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
