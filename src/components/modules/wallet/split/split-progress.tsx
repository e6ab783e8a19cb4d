import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/progress-bar';
import type { SplitBill } from '@/services/wallet/types';

import { getProgressText } from './split-text';

export function SplitProgress({
  splitBill,
}: {
  splitBill: SplitBill;
}): ReactElement {
  return (
    <ProgressBar
      label={getProgressText(splitBill)}
      progress={splitBill.paidCents / splitBill.totalCents}
      color={splitBill.state === 'cancelled' ? 'textSecondary' : 'success'}
    />
  );
}
