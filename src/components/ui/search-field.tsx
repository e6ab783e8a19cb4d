import { memo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputHandle } from './text-input';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder?: string;
  autoFocus?: boolean;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInputHandle>;
}

export const SearchField = memo(function SearchField({
  placeholder,
  style,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = placeholder ?? t('common.search');

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.primaryText,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
