import type { Tone } from '@/config/theme';
import { i18n } from '@/i18n/i18n';
import type { SplitBill } from '@/services/wallet/types';

export const SPLIT_STATE_TONES: Record<SplitBill['state'], Tone> = {
  open: 'warning',
  settled: 'success',
  cancelled: 'neutral',
};

export function getSplitHeading({ title }: SplitBill): string {
  return title
    ? i18n.t('splitBills.titled', { title })
    : i18n.t('splitBills.title');
}

export function getProgressText({ shares }: SplitBill): string {
  return i18n.t('splitBills.progress', {
    count: shares.filter(({ status }) => status === 'paid').length,
    shareCount: shares.length,
  });
}
