import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import type { IconName } from '@/components/ui/icon';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

const ICONS = {
  store: ['storefront-outline', 'close'],
  product: ['cube-outline', 'close'],
  cart: ['bag-outline', 'add'],
  orders: ['receipt-outline', 'bag'],
} satisfies Record<string, [IconName, IconName]>;

/** An empty state whose action leads to the directory. */
export function UnavailableState({
  subject,
}: {
  subject: keyof typeof ICONS;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [icon, accentIcon] = ICONS[subject];

  return (
    <EmptyState
      icon={icon}
      accentIcon={accentIcon}
      title={t(`stores.unavailable.${subject}.title`)}
      description={t(`stores.unavailable.${subject}.description`)}
      action={{
        label: t('stores.browse'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Stores' }),
      }}
    />
  );
}
