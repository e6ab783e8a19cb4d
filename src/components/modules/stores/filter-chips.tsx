import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { spacing } from '@/config/theme';

interface Props<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  /** `undefined` selects the All chip. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('stores.all')}
        selected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
