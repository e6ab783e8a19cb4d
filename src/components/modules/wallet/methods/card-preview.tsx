import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { getCardBrand } from '@/utils/card';

import { BrandCard } from '../brand-card';

const EMPTY_NUMBER = '•••• •••• •••• ••••';

interface Props {
  number: string;
  holderName: string;
  expiry: string;
}

/** Decorative: it repeats the fields under it. */
export function CardPreview({
  number,
  holderName,
  expiry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const textProps = {
    color: 'onPrimary',
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;

  return (
    <View aria-hidden>
      <BrandCard style={styles.card}>
        <View style={styles.row}>
          <Icon name="card" size={28} color="accent" />
          <Text variant="heading" {...textProps}>
            {getCardBrand(number)}
          </Text>
        </View>
        <Text variant="heading" {...textProps} style={styles.number}>
          {number || EMPTY_NUMBER}
        </Text>
        <View style={styles.row}>
          <Text
            variant="small"
            weight="bold"
            {...textProps}
            style={styles.name}
          >
            {(holderName || t('paymentMethods.card.holderName')).toUpperCase()}
          </Text>
          <Text variant="small" weight="bold" {...textProps}>
            {expiry || t('paymentMethods.expiryPlaceholder')}
          </Text>
        </View>
      </BrandCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  number: { marginTop: spacing.lg, letterSpacing: 1.5 },
  name: { flex: 1 },
});
