import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePlatform } from '@/hooks/app/use-platform';
import { useOwnStore } from '@/hooks/stores/use-own-store';

/** The link to My store in the Me tab. The desktop has no store screens. */
export function MyStoreRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: ownStore } = useOwnStore();
  const { device } = usePlatform();

  if (device.type === 'desktop') {
    return null;
  }

  return (
    <ListRow
      icon="storefront-outline"
      title={t('myStore.title')}
      value={ownStore ? t(`myStore.status.${ownStore.status}`) : undefined}
      onPress={() => navigation.navigate('MyStore')}
    />
  );
}
