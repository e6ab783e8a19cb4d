import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { OwnStore } from '@/services/stores/types';

import { OwnOrderList, OwnProductList } from './own-store-lists';
import { StoreOverview } from './store-overview';

const SECTIONS = ['orders', 'products'] as const;

/** My store once approved. A suspended store still fulfils its orders, but edits nothing. */
export function StoreDashboard({
  ownStore,
}: {
  ownStore: OwnStore;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('orders');
  const isEditable = ownStore.status === 'approved';
  const SectionList = section === 'orders' ? OwnOrderList : OwnProductList;

  function addProduct(): void {
    setSection('products');
    navigation.navigate('NewProduct');
  }

  const settingsButton = isEditable && (
    <IconButton
      icon="settings-outline"
      label={t('myStore.settings.title')}
      onPress={() => navigation.navigate('StoreSettings')}
    />
  );

  return (
    <Screen
      header={
        <>
          <Header title={t('myStore.title')} trailing={settingsButton} />
          <OfflineBanner />
        </>
      }
      footer={
        isEditable && (
          <Button label={t('myStore.product.add')} onPress={addProduct} />
        )
      }
    >
      <SectionList
        ownStore={ownStore}
        header={
          <View style={styles.header}>
            <StoreOverview ownStore={ownStore} />
            <SegmentedControl
              options={SECTIONS.map((value) => ({
                value,
                label: t(`myStore.${value}.title`),
              }))}
              value={section}
              onChange={setSection}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
