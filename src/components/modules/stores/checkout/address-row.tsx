import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { DeliveryAddress } from '@/services/stores/types';

import { formatStreet } from '../store-text';

interface Props {
  address: DeliveryAddress | undefined;
  isRequired: boolean;
}

export function AddressRow({ address, isRequired }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      {isRequired ? (
        <ListRow
          icon="location-outline"
          title={
            address ? formatStreet(address) : t('checkout.address.deliverTo')
          }
          description={
            address
              ? `${address.district}, ${address.city}`
              : t('checkout.address.missing')
          }
          onPress={() => navigation.navigate('DeliveryAddress')}
        />
      ) : (
        <ListRow
          icon="chatbubbles-outline"
          title={t('checkout.address.notNeeded')}
          description={t('checkout.address.notNeededDescription')}
        />
      )}
    </ListGroup>
  );
}
