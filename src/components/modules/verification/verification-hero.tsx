import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconIllustration } from '@/components/common/icon-illustration';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

interface Props {
  icon: IconName;
  accentIcon?: IconName;
  title: string;
  description: string;
}

export function VerificationHero({
  icon,
  accentIcon,
  title,
  description,
}: Props): ReactElement {
  return (
    <View style={styles.hero}>
      <IconIllustration icon={icon} accentIcon={accentIcon} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { marginTop: spacing.md },
});
