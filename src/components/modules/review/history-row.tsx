import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { spacing, type Tone } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { formatDateTime } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';

import { DecisionButton } from './decision-button';

const TONES: Record<Schemas['ReviewAction'], Tone> = {
  selfie_viewed: 'neutral',
  residence_document_viewed: 'neutral',
  id_document_viewed: 'neutral',
  verification_approved: 'success',
  verification_rejected: 'danger',
  report_dismissed: 'neutral',
  content_removed: 'warning',
  account_suspended: 'danger',
  account_reinstated: 'success',
  store_approved: 'success',
  store_rejected: 'danger',
  store_suspended: 'danger',
  refund_approved: 'success',
  refund_denied: 'danger',
};

export function HistoryRow({
  entry,
}: {
  entry: Schemas['ReviewLogEntry'];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action, subject, reviewer, reason, createdAt } = entry;
  const name = subject.displayName;

  return (
    <View style={styles.row}>
      <Avatar id={subject.id} name={name} />
      <View style={styles.subject}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          @{subject.username}
        </Text>
      </View>
      <View style={styles.action}>
        <Pill
          tone={TONES[action]}
          label={t(`review.history.actions.${action}`)}
        />
        {reason !== null && (
          <Text variant="small" color="textSecondary">
            {reason}
          </Text>
        )}
      </View>
      {action === 'account_suspended' && entry.isSubjectSuspended && (
        <DecisionButton
          requiresReason
          variant="secondary"
          size="small"
          label={t('review.reinstate.label')}
          title={t('review.reinstate.title', { name })}
          description={t('review.reinstate.description')}
          confirmLabel={t('review.reinstate.confirm')}
          successMessage={t('review.reinstate.done', { name })}
          decide={(api, reinstatementReason) =>
            api.POST('/review/users/{userId}/reinstatement', {
              params: { path: { userId: subject.id } },
              body: { reason: reinstatementReason },
            })
          }
        />
      )}
      <View>
        <Text variant="small" weight="bold" align="right">
          {reviewer.displayName}
        </Text>
        <Text variant="small" color="textSecondary" align="right">
          {formatDateTime(createdAt)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  subject: { width: 200 },
  action: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
}));
