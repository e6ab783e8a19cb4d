import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import {
  spacing,
  typography,
  type ColorName,
  type TextVariant,
} from '@/config/theme';

import { VerifiedBadge } from './verified-badge';

interface Props {
  name: string;
  verified?: boolean;
  variant?: TextVariant;
  weight?: ComponentProps<typeof Text>['weight'];
  color?: ColorName;
  numberOfLines?: number;
}

/** A long name is truncated so that the badge stays visible. */
export function UserName({
  name,
  verified = false,
  variant = 'label',
  weight,
  color,
  numberOfLines = 1,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        variant={variant}
        weight={weight}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.name}
      >
        {name}
      </Text>
      {verified && <VerifiedBadge size={typography[variant].fontSize + 1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
