import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

interface Props<Value extends string> {
  title: string;
  description: string;
  options: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One setting of the Privacy screen. */
export function PrivacyOptionGroup<Value extends string>({
  title,
  description,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="small" color="textSecondary" style={styles.description}>
        {description}
      </Text>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          title={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.sm },
  description: { marginTop: 2, marginBottom: spacing.sm },
});
