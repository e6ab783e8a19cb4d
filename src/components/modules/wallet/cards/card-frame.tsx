import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { formatTime } from '@/i18n/format-date';
import { formatMoney } from '@/i18n/format-money';
import type { ChatMessage } from '@/services/messaging/view-models';

const CARD_WIDTH = 256;
const TAIL_RADIUS = 6;

interface Props {
  message: ChatMessage;
  icon: ReactNode;
  heading: string;
  /** Undefined until the card's details have loaded. */
  amountCents: number | undefined;
  isLoading: boolean;
  isTinted?: boolean;
  progress?: ReactNode;
  status: string;
  /** Controls under the pressable area. */
  children?: ReactNode;
  onPress: () => void;
}

/** A payment or split card in a conversation. */
export function CardFrame({
  message,
  icon,
  heading,
  amountCents,
  isLoading,
  isTinted = false,
  progress,
  status,
  children,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.card,
        message.isOwn ? styles.own : styles.other,
        isTinted && styles.tinted,
      ]}
    >
      <Pressable onPress={() => onPress()} style={styles.summary}>
        <View style={styles.header}>
          {icon}
          <View style={styles.text}>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {heading}
            </Text>
            {isLoading ? (
              <Skeleton width={96} height={18} style={styles.skeleton} />
            ) : (
              <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
                {amountCents === undefined ? '—' : formatMoney(amountCents)}
              </Text>
            )}
          </View>
        </View>
        {progress}
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {status}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {formatTime(message.createdAt)}
          </Text>
        </View>
      </Pressable>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    width: CARD_WIDTH,
    maxWidth: '100%',
    marginVertical: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS },
  other: { borderBottomLeftRadius: TAIL_RADIUS },
  tinted: {
    borderColor: colors.successSurface,
    backgroundColor: colors.successSurface,
  },
  summary: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  skeleton: { marginVertical: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  time: { fontSize: 11 },
}));
