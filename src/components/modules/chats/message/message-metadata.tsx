import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { formatTime } from '@/i18n/format-date';
import { i18n } from '@/i18n/i18n';
import type { ChatMessage } from '@/services/messaging/view-models';

import { DeliveryStatusIcon } from '../delivery-status-icon';
import { hasMessageActions } from './message-capabilities';

/** At `styles.time`, for the widest clock times, such as "10:00 AM". */
const AVERAGE_CHARACTER_WIDTH = 6.2;
const STATUS_ICON_WIDTH = 18;

interface Props {
  message: ChatMessage;
  background: 'surface' | 'primary' | 'media';
  onOpenActions: () => void;
}

function listTimeParts({ isEdited, createdAt }: ChatMessage): string[] {
  const time = formatTime(createdAt);

  return isEdited ? [i18n.t('conversation.body.edited'), time] : [time];
}

/** Estimates the width of `MessageMetadata`. Measuring it would take a second layout pass. */
export function estimateMetadataWidth(message: ChatMessage): number {
  const characterCount = listTimeParts(message).join(' ').length;
  const textWidth =
    characterCount *
    AVERAGE_CHARACTER_WIDTH *
    Dimensions.get('window').fontScale;

  return message.status ? textWidth + STATUS_ICON_WIDTH : textWidth;
}

/**
 * The edit marker, time and delivery status in the corner of a bubble. Keyboards
 * and screen readers cannot long-press, so it also opens the message's actions.
 */
export function MessageMetadata({
  message,
  background,
  onOpenActions,
}: Props): ReactElement {
  const styles = useStyles();
  const { status } = message;
  const isOnPrimary = background !== 'surface';
  const timeParts = listTimeParts(message);
  const labelParts = status
    ? [...timeParts, i18n.t(`conversation.status.${status}`)]
    : timeParts;

  return (
    <Pressable
      disabled={!hasMessageActions(message)}
      aria-label={labelParts.join(', ')}
      accessibilityHint={i18n.t('conversation.actions.open')}
      hitSlop={spacing.md}
      onPress={onOpenActions}
      onLongPress={onOpenActions}
      style={[styles.metadata, background === 'media' && styles.onMedia]}
    >
      <Text
        variant="caption"
        color={isOnPrimary ? 'onPrimaryMuted' : 'textSecondary'}
        numberOfLines={1}
        style={styles.time}
      >
        {timeParts.join(' ')}
      </Text>
      {status && (
        <DeliveryStatusIcon status={status} isOnPrimary={isOnPrimary} />
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  metadata: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  onMedia: {
    right: 10,
    bottom: 10,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  time: { fontSize: 11 },
}));
