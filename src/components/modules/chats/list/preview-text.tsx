import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ColorName } from '@/config/theme';

interface Props {
  color?: ColorName;
  children: ReactNode;
}

/** The one-line text of a chat row. */
export function PreviewText({
  color = 'textSecondary',
  children,
}: Props): ReactElement {
  return (
    <Text color={color} numberOfLines={1} style={[styles.text, styles.line]}>
      {children}
    </Text>
  );
}

/** A highlighted span inside `PreviewText`. */
export function PreviewEmphasis({
  children,
}: {
  children: string;
}): ReactElement {
  return (
    <Text weight="bold" color="primaryText" style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 15 }, line: { flex: 1 } });
