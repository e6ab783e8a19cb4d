import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { MAX_MOMENT_ITEM_COUNT } from '@/config/moments';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  itemCount: number;
  disabled: boolean;
  onPress(): void;
}

/** Fills its parent. Without items it also explains what a Moment holds. */
export function AddMediaTile({
  itemCount,
  ...pressableProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Pressable
      aria-label={t('moments.composer.addMedia')}
      {...pressableProps}
      style={styles.tile}
    >
      {itemCount === 0 ? (
        <View style={styles.prompt}>
          <IconCircle filled icon="images-outline" tone="primary" size={56} />
          <Text variant="label" color="primaryText" align="center">
            {t('moments.composer.addMedia')}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {t('moments.composer.addMediaHint')}
          </Text>
        </View>
      ) : (
        <>
          <Icon name="add" size={28} color="primaryText" />
          <Text variant="caption" weight="bold" color="primaryText">
            {t('moments.composer.itemCount', {
              itemCount,
              maxCount: MAX_MOMENT_ITEM_COUNT,
            })}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.primarySurface,
  },
  prompt: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 48,
    paddingHorizontal: spacing.xl,
  },
}));
