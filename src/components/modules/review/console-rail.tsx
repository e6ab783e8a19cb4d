import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { Logo } from '@/components/common/logo';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { radii, sizes, spacing } from '@/config/theme';
import { useReviewerSession } from '@/hooks/review/use-reviewer-session';
import { createStyles } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/types';

const RAIL_WIDTH = 230;

interface RailProps {
  reviewer: Schemas['UserSummary'] | undefined;
  children: ReactNode;
}

export function ConsoleRail({ reviewer, children }: RailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { signOut } = useReviewerSession();

  return (
    <View style={styles.rail}>
      <View style={styles.brand}>
        <Logo size={30} />
        <Text variant="heading">{t('review.title')}</Text>
      </View>
      <View role="tablist" style={styles.items}>
        {children}
      </View>
      <View style={styles.reviewer}>
        {reviewer && (
          <Avatar id={reviewer.id} name={reviewer.displayName} size={32} />
        )}
        <Text
          variant="small"
          weight="bold"
          numberOfLines={1}
          style={styles.label}
        >
          {reviewer?.displayName}
        </Text>
        <IconButton
          variant="plain"
          icon="log-out-outline"
          label={t('account.signOut')}
          onPress={() => signOut().catch(showErrorToast)}
        />
      </View>
    </View>
  );
}

interface ItemProps {
  label: string;
  icon: IconName;
  count: number | undefined;
  selected: boolean;
  onPress(): void;
}

export function ConsoleRailItem({
  label,
  icon,
  count,
  selected,
  onPress,
}: ItemProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'primaryText' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      feedback={selected ? 'opacity' : 'highlight'}
      onPress={() => onPress()}
      style={[styles.item, selected && styles.selected]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {count ? (
        <Text variant="small" weight="bold" color={color}>
          {count}
        </Text>
      ) : null}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: {
    width: RAIL_WIDTH,
    gap: spacing.lg,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  items: { flex: 1, gap: spacing.xs },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primarySurface },
  label: { flex: 1 },
  reviewer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
}));
