import { useField } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import type { TextInputProps } from '@/components/ui/text-input';
import { fontFamilies, radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { AutoWidthInput } from './auto-width-input';

const FONT = { fontFamily: fontFamilies.semibold, fontSize: 16 };

interface Props extends TextInputProps {
  name: string;
  label: string;
}

/** A short optional text under a `LargeAmountField`. */
export function NoteField({ name, label, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  const [field, meta, helpers] = useField<string>(name);

  return (
    <View style={styles.field}>
      <View style={styles.pill}>
        <Icon name="pencil" size={15} color="textSecondary" />
        <AutoWidthInput
          aria-label={label}
          placeholder={label}
          font={FONT}
          value={field.value}
          onChangeText={(text) => void helpers.setValue(text)}
          {...inputProps}
        />
      </View>
      <FieldMessage centered error={meta.error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
