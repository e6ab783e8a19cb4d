import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/screen';
import { UserRow } from '@/components/common/user-row';
import { IconRow } from '@/components/modules/chats/icon-row';
import { PeopleList } from '@/components/modules/chats/people/people-list';
import { WalletHeader } from '@/components/modules/wallet/wallet-header';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePlatform } from '@/hooks/app/use-platform';

export function ChooseRecipientScreen(): ReactElement {
  const { t } = useTranslation();
  const { qrCamera } = usePlatform();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');

  return (
    <Screen header={<WalletHeader title={t('wallet.transfer.chooseTitle')} />}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('chats.people.searchPlaceholder')}
        style={styles.search}
      />
      <PeopleList
        searchText={searchText}
        header={
          qrCamera && (
            <IconRow
              icon="scan-outline"
              title={t('wallet.scan.title')}
              onPress={() => navigation.navigate('ScanPaymentCode')}
            />
          )
        }
        renderUser={(user, description) => (
          <UserRow
            user={user}
            description={description}
            onPress={() =>
              navigation.navigate('Transfer', { username: user.username })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
