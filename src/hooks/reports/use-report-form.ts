import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { getErrorMessage } from '@/i18n/error-message';
import type { Schemas } from '@/services/api/types';

export interface ReportTarget {
  type: Schemas['ReportTargetType'];
  id: string;
  /** The decrypted text of a message. */
  text?: string;
}

interface ReportValues {
  reason?: Schemas['ReportReason'];
  details: string;
  includesText: boolean;
}

interface ReportForm {
  values: ReportValues;
  setValues(changes: Partial<ReportValues>): void;
  submit(): void;
  isPending: boolean;
  error: string | undefined;
}

export function useReportForm(
  target: ReportTarget,
  onSent: () => void,
): ReportForm {
  const { t } = useTranslation();
  const { api } = useAccount();
  const [values, setValues] = useState<ReportValues>({
    details: '',
    includesText: true,
  });

  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: Schemas['ReportReason']) =>
      api.POST('/reports', {
        body: {
          targetType: target.type,
          targetId: target.id,
          reason,
          details: values.details,
          messageText: values.includesText ? target.text : undefined,
        },
      }),
    onSuccess() {
      showToast(t('reports.sent'));
      onSent();
    },
  });

  return {
    values,
    setValues: (changes) => setValues({ ...values, ...changes }),
    submit: () => values.reason && mutate(values.reason),
    isPending,
    error: error ? getErrorMessage(error) : undefined,
  };
}
