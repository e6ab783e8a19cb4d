import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

import { IconIllustration } from './icon-illustration';

interface Props {
  icon?: IconName;
  accentIcon?: IconName;
  /** A custom picture, in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

/** Fills its parent, and scrolls when large text makes it taller than that. */
export function EmptyState({
  icon,
  accentIcon,
  illustration,
  title,
  description,
  action,
}: Props): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {illustration ??
        (icon && <IconIllustration icon={icon} accentIcon={accentIcon} />)}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </View>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  text: { maxWidth: 300, gap: spacing.sm },
});
