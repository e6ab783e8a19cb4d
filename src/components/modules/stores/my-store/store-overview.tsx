import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Pill } from '@/components/ui/pill';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { createStyles } from '@/hooks/use-theme';
import { formatMoney } from '@/i18n/format-money';
import type { OwnStore } from '@/services/stores/types';

import { StoreLogo } from '../store-logo';
import { getCategoryName, STORE_STATUS_TONES } from '../store-text';

const LOGO_SIZE = 60;
const SALES_FIELDS = ['heldCents', 'paidThisMonthCents'] as const;

export function StoreOverview({
  ownStore,
}: {
  ownStore: OwnStore;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { store, status, statusReason } = ownStore;

  return (
    <>
      <Pressable
        accessibilityHint={t('myStore.viewStore')}
        disabled={status !== 'approved'}
        onPress={() => navigation.navigate('Store', { storeId: store.id })}
        style={styles.identity}
      >
        <StoreLogo store={store} size={LOGO_SIZE} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {store.name}
          </Text>
          <Text variant="small" color="textSecondary">
            {getCategoryName(store.category)} ·{' '}
            {t('myStore.discount', { count: store.discountPercent })}
          </Text>
        </View>
        <Pill
          tone={STORE_STATUS_TONES[status]}
          label={t(`myStore.status.${status}`)}
        />
      </Pressable>
      {status === 'suspended' && (
        <Banner
          tone="danger"
          message={t('myStore.suspended', { reason: statusReason })}
        />
      )}
      <View style={styles.sales}>
        {SALES_FIELDS.map((field) => (
          <View key={field} accessible style={styles.salesCard}>
            <Text variant="caption" color="textSecondary">
              {t(`myStore.sales.${field}`)}
            </Text>
            <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {formatMoney(ownStore[field])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  sales: { flexDirection: 'row', gap: spacing.md },
  salesCard: {
    flex: 1,
    gap: 2,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
