import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  label: string;
  value: string;
  note?: string;
}

export function ReviewFact({ label, value, note }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.fact}>
      <Text variant="small" weight="bold" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
      {note !== undefined && (
        <Text variant="small" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fact: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
