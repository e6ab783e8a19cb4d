import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing, toneColors, type Tone } from '@/config/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/types';
import type { Order } from '@/services/stores/types';

type RefundRequest = Schemas['RefundRequest'];

const STATUS_TONES: Record<RefundRequest['status'], Tone> = {
  requested: 'warning',
  in_review: 'warning',
  approved: 'success',
  denied: 'neutral',
};

const STATEMENT_FIELDS = ['reason', 'ownerResponse', 'reviewerReason'] as const;

interface Props {
  request: RefundRequest;
  role: Order['role'];
}

/** The state of a refund request, with what each party wrote. */
export function RefundRequestCard({ request, role }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = toneColors[STATUS_TONES[request.status]];
  const isOwnersTurn = role === 'owner' && request.status === 'requested';

  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <Text variant="small" weight="bold" color={foreground}>
        {t(`orders.refundRequest.${isOwnersTurn ? 'answer' : request.status}`)}
      </Text>
      {STATEMENT_FIELDS.filter((field) => request[field]).map((field) => (
        <View key={field} accessible>
          <Text variant="caption" color="textSecondary">
            {t(`orders.refundRequest.${field}`)}
          </Text>
          <Text selectable>{request[field]}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
}));
