import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { StoreCategory } from '@/services/stores/types';

import { CATEGORIES, getCategoryName } from '../store-text';

/** Edits the `category` of the enclosing Formik form. */
export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const [field, meta, helpers] = useField<StoreCategory | null>('category');

  return (
    <View style={styles.field}>
      <Text variant="small" weight="bold">
        {t('myStore.fields.category')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('myStore.fields.category')}
        style={styles.chips}
      >
        {CATEGORIES.map(({ value, icon }) => (
          <Chip
            key={value}
            icon={icon}
            label={getCategoryName(value)}
            selected={value === field.value}
            onPress={() => void helpers.setValue(value)}
          />
        ))}
      </View>
      <FieldMessage error={meta.touched ? meta.error : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
