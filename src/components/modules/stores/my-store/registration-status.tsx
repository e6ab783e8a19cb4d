import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Header } from '@/components/common/header';
import { IconIllustration } from '@/components/common/icon-illustration';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { DetailList } from '@/components/modules/wallet/detail-list';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { OwnStore } from '@/services/stores/types';
import { formatTaxId, getTaxIdType } from '@/utils/tax-id';

import { getCategoryName } from '../store-text';

const ACCENT_ICONS = {
  none: 'add',
  pending: 'time',
  rejected: 'alert',
} as const;

const BENEFITS = [
  { name: 'catalog', icon: 'cube-outline' },
  { name: 'discount', icon: 'pricetag-outline' },
  { name: 'payment', icon: 'shield-checkmark-outline' },
] as const;

interface Props {
  status: keyof typeof ACCENT_ICONS;
  ownStore: OwnStore | null;
}

/** My store before its approval. */
export function RegistrationStatus({ status, ownStore }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen
      scrollable
      header={
        <>
          <Header title={t('myStore.title')} />
          <OfflineBanner />
        </>
      }
      footer={
        <Button
          variant={status === 'pending' ? 'secondary' : 'primary'}
          label={t(`myStore.registration.${status}.action`)}
          onPress={() => navigation.navigate('RegisterStore')}
        />
      }
    >
      <View style={styles.heading}>
        <IconIllustration
          icon="storefront-outline"
          accentIcon={ACCENT_ICONS[status]}
        />
        <Text role="heading" variant="heading" align="center">
          {t(`myStore.registration.${status}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`myStore.registration.${status}.description`)}
        </Text>
      </View>
      {ownStore?.statusReason ? (
        <Banner tone="danger" message={ownStore.statusReason} />
      ) : null}
      {ownStore ? (
        <DetailList
          rows={[
            { label: t('myStore.fields.name'), value: ownStore.store.name },
            {
              label: getTaxIdType(ownStore.store.taxId),
              value: formatTaxId(ownStore.store.taxId),
            },
            {
              label: t('myStore.fields.category'),
              value: getCategoryName(ownStore.store.category),
            },
          ]}
        />
      ) : (
        <ListGroup>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`myStore.benefits.${name}.title`)}
              description={t(`myStore.benefits.${name}.description`)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
