import type { SplitBill, SplitShare } from './types';

/** Returns `shareCount` shares. The first is the creator's, and includes the remainder. */
export function calculateEqualShares(
  totalCents: number,
  shareCount: number,
): number[] {
  const remainderCents = totalCents % shareCount;
  const shareCents = (totalCents - remainderCents) / shareCount;

  return Array.from({ length: shareCount }, (_, index) =>
    index === 0 ? shareCents + remainderCents : shareCents,
  );
}

export function findShare(
  { shares }: SplitBill,
  userId: string,
): SplitShare | undefined {
  return shares.find(({ user }) => user.id === userId);
}

export function isShareDue(splitBill: SplitBill, share: SplitShare): boolean {
  return splitBill.state === 'open' && share.status === 'open';
}
