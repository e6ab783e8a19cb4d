import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  /** Names the product in the accessibility labels. */
  title: string;
  quantity: number;
  /** With 0, the last step down removes the product. */
  minQuantity: 0 | 1;
  maxQuantity: number;
  onChange: (quantity: number) => void;
}

export function QuantityStepper({
  title,
  quantity,
  minQuantity,
  maxQuantity,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lowerQuantity = Math.min(quantity - 1, maxQuantity);
  const isRemoval = minQuantity === 0 && lowerQuantity === 0;

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon={isRemoval ? 'trash-outline' : 'remove'}
        label={t(
          isRemoval ? 'stores.quantity.remove' : 'stores.quantity.decrease',
          { title },
        )}
        disabled={lowerQuantity < minQuantity}
        onPress={() => onChange(lowerQuantity)}
      />
      <Text
        variant="label"
        align="center"
        aria-live="polite"
        aria-label={t('stores.quantity.value', { quantity })}
        style={styles.quantity}
      >
        {quantity}
      </Text>
      <IconButton
        variant="plain"
        icon="add"
        label={t('stores.quantity.increase', { title })}
        disabled={quantity >= maxQuantity}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  quantity: { minWidth: spacing.xl },
}));
