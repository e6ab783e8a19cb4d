import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconRow } from '@/components/modules/chats/icon-row';
import { spacing } from '@/config/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { PaymentMethodType } from '@/services/wallet/types';

interface Props {
  types: PaymentMethodType[];
  onAdd: (type: PaymentMethodType) => void;
}

/** For a parent that has a gutter. */
export function AddMethodRows({ types, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View style={styles.rows}>
      {types.map((type) => (
        <IconRow
          key={type}
          icon="add"
          title={t(`paymentMethods.${type}.add`)}
          disabled={!isOnline}
          onPress={() => onAdd(type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.gutter },
});
