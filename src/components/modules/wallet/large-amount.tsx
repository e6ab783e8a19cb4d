import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE } from '@/config/theme';
import { formatMoney } from '@/i18n/format-money';

export function LargeAmount({
  amountCents,
}: {
  amountCents: number;
}): ReactElement {
  return (
    <Text
      variant="display"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {formatMoney(amountCents)}
    </Text>
  );
}
