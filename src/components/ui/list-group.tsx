import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Text } from './text';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListGroup({ title, footer, children }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label">
          {title}
        </Text>
      )}
      <View style={styles.card}>{children}</View>
      {footer !== undefined && (
        <Text variant="small" color="textSecondary">
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
