import { sum } from 'es-toolkit';
import { useState } from 'react';

import { formatAmountInput, toCents } from '@/i18n/format-money';
import { findAmountError } from '@/schema/amount';
import { calculateEqualShares } from '@/services/wallet/split-shares';
import type { User } from '@/services/wallet/types';

export type SplitMode = 'equal' | 'custom';

export interface DraftShare {
  user: User;
  amountCents: number;
  /** The text of the share's field in a custom split. */
  text: string;
  error: string | undefined;
}

export interface SplitShares {
  mode: SplitMode;
  /** The creator's share is first. */
  shares: DraftShare[];
  /** The total minus the sum of the shares. */
  differenceCents: number;
  /** The sum of the other people's shares. */
  requestedCents: number;
  isValid: boolean;
  changeMode: (mode: SplitMode) => void;
  changeShareText: (userId: string, text: string) => void;
}

/** Divides `totalCents` among `users`, of whom the first is the creator. */
export function useSplitShares(totalCents: number, users: User[]): SplitShares {
  const [mode, setMode] = useState<SplitMode>('equal');
  const [textsByUserId, setTextsByUserId] = useState<Record<string, string>>(
    {},
  );
  const equalShares = calculateEqualShares(totalCents, users.length);

  const shares = users.map((user, index): DraftShare => {
    const equalText = formatAmountInput(equalShares[index] ?? 0);
    const text = mode === 'equal' ? equalText : (textsByUserId[user.id] ?? '');
    const isCreator = index === 0;
    const error = isCreator
      ? findAmountError(text || '0', { minCents: 0 })
      : findAmountError(text);

    return { user, amountCents: toCents(text), text, error };
  });
  const amounts = shares.map(({ amountCents }) => amountCents);
  const differenceCents = totalCents - sum(amounts);

  return {
    mode,
    shares,
    differenceCents,
    requestedCents: sum(amounts.slice(1)),
    isValid:
      users.length > 1 &&
      differenceCents === 0 &&
      shares.every(({ error }) => error === undefined),
    changeMode(nextMode) {
      // A custom split starts from the equal shares.
      if (mode === 'equal' && totalCents > 0) {
        setTextsByUserId(
          Object.fromEntries(shares.map(({ user, text }) => [user.id, text])),
        );
      }
      setMode(nextMode);
    },
    changeShareText: (userId, text) =>
      setTextsByUserId((texts) => ({ ...texts, [userId]: text })),
  };
}
