import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/common/form-field';
import { EditorScreen } from '@/components/modules/stores/editor-screen';
import { formatPostalCode } from '@/components/modules/stores/store-text';
import type { TextFieldProps } from '@/components/ui/text-field';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useEditorForm } from '@/hooks/stores/use-editor-form';
import { useDeliveryAddress } from '@/hooks/stores/use-shopping';
import {
  deliveryAddressSchema,
  type DeliveryAddressValues,
  toDeliveryAddress,
} from '@/schema/delivery-address';

export function DeliveryAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const { shoppingStore } = useAccount().stores;
  const address = useDeliveryAddress();
  const form = useEditorForm<DeliveryAddressValues>({
    initialValues: {
      postalCode: formatPostalCode(address?.postalCode ?? ''),
      street: address?.street ?? '',
      number: address?.number ?? '',
      complement: address?.complement ?? '',
      district: address?.district ?? '',
      city: address?.city ?? '',
      state: address?.state ?? '',
    },
    validationSchema: deliveryAddressSchema,
    onSubmit: async (values) =>
      shoppingStore.setState({ deliveryAddress: toDeliveryAddress(values) }),
  });

  function getFieldProps(
    name: keyof DeliveryAddressValues,
  ): TextFieldProps & { name: string } {
    return {
      ...form.getFieldProps(name),
      label: t(`checkout.address.fields.${name}`),
      autoCapitalize: 'words',
    };
  }

  return (
    <EditorScreen
      form={form}
      title={t('checkout.address.title')}
      submitLabel={t('checkout.address.save')}
    >
      <FormField
        {...getFieldProps('postalCode')}
        inputMode="numeric"
        autoComplete="postal-code"
        placeholder="00000-000"
      />
      <FormField {...getFieldProps('street')} autoComplete="address-line1" />
      <View style={styles.row}>
        <View style={styles.narrow}>
          <FormField {...getFieldProps('number')} />
        </View>
        <View style={styles.wide}>
          <FormField
            {...getFieldProps('complement')}
            autoComplete="address-line2"
          />
        </View>
      </View>
      <FormField {...getFieldProps('district')} textContentType="sublocality" />
      <View style={styles.row}>
        <View style={styles.wide}>
          <FormField {...getFieldProps('city')} textContentType="addressCity" />
        </View>
        <View style={styles.narrow}>
          <FormField
            {...getFieldProps('state')}
            autoCapitalize="characters"
            autoCorrect={false}
            placeholder="SP"
          />
        </View>
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  narrow: { flex: 1 },
  wide: { flex: 2 },
});
