import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/common/form-field';
import { AmountField } from '@/components/modules/wallet/amount-field';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/config/theme';
import { usePhotoDrafts } from '@/hooks/stores/use-photo-drafts';
import { useProductForm } from '@/hooks/stores/use-product-form';
import type { Product } from '@/services/stores/types';

import { EditorScreen } from '../editor-screen';
import { PhotosField } from './photos-field';

const SWITCH_FIELDS = ['isActive', 'isService'] as const;

/** Creates a product, or edits `product`. */
export function ProductForm({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation();
  const photoDrafts = usePhotoDrafts('product_photo');
  const form = useProductForm(product, photoDrafts);

  return (
    <EditorScreen
      form={form}
      title={t(
        product ? 'myStore.product.editTitle' : 'myStore.product.newTitle',
      )}
      submitLabel={t('common.save')}
    >
      <PhotosField drafts={photoDrafts} />
      <FormField
        {...form.getFieldProps('title')}
        label={t('myStore.product.title')}
      />
      <View style={styles.row}>
        <View style={styles.price}>
          <AmountField
            {...form.getFieldProps('price')}
            label={t('myStore.product.price')}
          />
        </View>
        <View style={styles.stock}>
          <FormField
            {...form.getFieldProps('stock')}
            label={t('myStore.product.stock')}
            inputMode="numeric"
          />
        </View>
      </View>
      <FormField
        {...form.getFieldProps('description')}
        multiline
        returnKeyType="default"
        submitBehavior="newline"
        onSubmitEditing={undefined}
        label={t('myStore.product.description')}
      />
      <ListGroup>
        {SWITCH_FIELDS.map((name) => (
          <SwitchRow
            key={name}
            title={t(`myStore.product.${name}.title`)}
            description={t(`myStore.product.${name}.description`)}
            value={form.formik.values[name]}
            onValueChange={(value) =>
              void form.formik.setFieldValue(name, value)
            }
          />
        ))}
      </ListGroup>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  price: { flex: 3 },
  stock: { flex: 2 },
});
