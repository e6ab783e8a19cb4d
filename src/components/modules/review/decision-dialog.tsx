import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/common/form-field';
import { Chip } from '@/components/ui/chip';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { useReviewerSession } from '@/hooks/review/use-reviewer-session';
import { useApiForm } from '@/hooks/use-api-form';
import { MAX_REASON_LENGTH, reasonSchema } from '@/schema/review';
import { hasErrorCode } from '@/services/api/api-error';
import type { ApiClient } from '@/services/api/client';

export interface Decision {
  title: string;
  description: string;
  confirmLabel: string;
  successMessage: string;
  requiresReason?: boolean;
  /** Each fills the reason field with its `text`. */
  suggestedReasons?: { label: string; text: string }[];
  /** `reason` is empty unless `requiresReason` is set. */
  decide(api: ApiClient, reason: string): Promise<unknown>;
}

interface Props extends Decision {
  destructive: boolean;
  onClose(): void;
}

export function DecisionDialog({
  successMessage,
  requiresReason = false,
  suggestedReasons,
  decide,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useReviewerSession();

  async function sendDecision({ reason }: { reason: string }): Promise<void> {
    try {
      await decide(api, reason);
      showToast(successMessage);
    } catch (error) {
      if (!hasErrorCode(error, 'already_decided')) {
        throw error;
      }
      showErrorToast(error);
    }

    await queryClient.invalidateQueries();
    sheetProps.onClose();
  }

  const { formik, error, submit } = useApiForm({
    initialValues: { reason: '' },
    validationSchema: requiresReason ? reasonSchema : undefined,
    onSubmit: sendDecision,
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      visible
      loading={formik.isSubmitting}
      error={error}
      onConfirm={submit}
    >
      {suggestedReasons && (
        <View style={styles.suggestions}>
          {suggestedReasons.map(({ label, text }) => (
            <Chip
              key={label}
              label={label}
              selected={formik.values.reason === text}
              onPress={() => formik.setFieldValue('reason', text)}
            />
          ))}
        </View>
      )}
      {requiresReason && (
        <FormikProvider value={formik}>
          <FormField
            multiline
            name="reason"
            label={t('review.decision.reason')}
            maxLength={MAX_REASON_LENGTH}
          />
        </FormikProvider>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
