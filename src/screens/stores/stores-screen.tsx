import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { LargeHeader } from '@/components/common/large-header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { CartsIconButton } from '@/components/modules/stores/cart/cart-buttons';
import {
  StoreCard,
  StoreCardsSkeleton,
} from '@/components/modules/stores/catalog/store-card';
import { FilterChips } from '@/components/modules/stores/filter-chips';
import {
  CATEGORIES,
  getCategoryName,
} from '@/components/modules/stores/store-text';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useStoreDirectory } from '@/hooks/stores/use-catalog';
import { useOpenOrderCount } from '@/hooks/stores/use-own-store';
import type { StoreCategory } from '@/services/stores/types';

export function StoresScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openOrderCount = useOpenOrderCount();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<StoreCategory>();
  const query = useStoreDirectory(searchText, category);
  const isFiltered = searchText.trim() !== '' || category !== undefined;

  function clearFilters(): void {
    setSearchText('');
    setCategory(undefined);
  }

  function openMyStore(): void {
    navigation.navigate('MyStore');
  }

  const header = (
    <>
      <LargeHeader title={t('tabs.stores')}>
        <IconButton
          icon="storefront-outline"
          label={t('myStore.title')}
          badgeCount={openOrderCount}
          onPress={openMyStore}
        />
        <IconButton
          icon="receipt-outline"
          label={t('orders.title')}
          onPress={() => navigation.navigate('Orders')}
        />
        <CartsIconButton />
      </LargeHeader>
      <OfflineBanner />
      <SearchField
        value={searchText}
        placeholder={t('stores.search')}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FilterChips
        options={CATEGORIES.map((option) => ({
          ...option,
          label: getCategoryName(option.value),
        }))}
        value={category}
        onChange={setCategory}
      />
    </>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      accentIcon="storefront"
      title={t('stores.noMatches.title')}
      description={t('stores.noMatches.description')}
      action={{ label: t('stores.noMatches.action'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      accentIcon="add"
      title={t('stores.empty.title')}
      description={t('stores.empty.description')}
      action={{ label: t('stores.empty.action'), onPress: openMyStore }}
    />
  );

  return (
    <Screen inTabs header={header}>
      <PagedList
        query={query}
        getKey={(store) => store.id}
        renderRow={(store) => <StoreCard store={store} />}
        skeleton={<StoreCardsSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.xs, marginHorizontal: spacing.gutter },
});
