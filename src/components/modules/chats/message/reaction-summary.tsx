import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { ReactionGroup } from '@/services/messaging/view-models';

const MAX_DISPLAYED_EMOJI_COUNT = 4;

interface Props {
  reactions: ReactionGroup[];
  onPress: () => void;
}

/** The pill that overlaps the bottom edge of a bubble. */
export function ReactionSummary({ reactions, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = reactions.flatMap(({ userIds }) => userIds).length;
  const emojis = reactions
    .slice(0, MAX_DISPLAYED_EMOJI_COUNT)
    .map(({ emoji }) => emoji)
    .join('');

  return (
    <Pressable
      aria-label={t('conversation.reactions.summary', { count, emojis })}
      hitSlop={10}
      onPress={onPress}
      style={[styles.pill, reactions.some(({ isOwn }) => isOwn) && styles.own]}
    >
      <Text variant="small" numberOfLines={1} style={styles.emojis}>
        {emojis}
      </Text>
      <Text variant="caption" weight="bold">
        {count}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -6,
    marginBottom: 2,
    marginHorizontal: spacing.md,
    paddingVertical: 2,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  own: { backgroundColor: colors.primarySurface },
  emojis: { flexShrink: 1 },
}));
