import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

/** A card that explains why a part of the people list is missing. */
export function PeopleNotice({
  icon,
  title,
  description,
  action,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <IconCircle icon={icon} tone="primary" size={56} />
      <View style={styles.text}>
        <Text role="heading" variant="label" align="center">
          {title}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {description}
        </Text>
      </View>
      {action && <Button size="small" {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.xs },
}));
