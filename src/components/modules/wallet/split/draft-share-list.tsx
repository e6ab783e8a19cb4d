import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { fontFamilies, radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { SplitShares } from '@/hooks/wallet/use-split-shares';
import {
  formatAmountInput,
  formatMoney,
  normalizeAmountInput,
} from '@/i18n/format-money';
import { CURRENCY_SYMBOL, stripCurrencySymbol } from '@/utils/money';

import { ShareRow } from './share-row';

interface Props {
  splitShares: SplitShares;
  areErrorsVisible: boolean;
}

export function DraftShareList({
  splitShares: { mode, shares, changeShareText },
  areErrorsVisible,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [ownShare, otherShare] = shares;
  const extraCents =
    mode === 'equal' && ownShare && otherShare
      ? ownShare.amountCents - otherShare.amountCents
      : 0;
  const ownDescription =
    extraCents > 0
      ? t('splitBills.form.remainder', { amount: formatMoney(extraCents) })
      : t('splitBills.form.ownShare');

  return (
    <>
      {shares.map(({ user, amountCents, text, error }, index) => (
        <Fragment key={user.id}>
          <ShareRow
            user={user}
            description={index === 0 ? ownDescription : undefined}
          >
            {mode === 'equal' ? (
              <Text variant="label">{formatMoney(amountCents)}</Text>
            ) : (
              <View style={styles.field}>
                <Text variant="small" weight="bold" color="textSecondary">
                  {CURRENCY_SYMBOL}
                </Text>
                <TextInput
                  aria-label={t('splitBills.form.shareOf', {
                    name: user.displayName,
                  })}
                  inputMode="decimal"
                  selectTextOnFocus
                  placeholder={formatAmountInput(0)}
                  value={text}
                  onChangeText={(nextText) =>
                    changeShareText(user.id, stripCurrencySymbol(nextText))
                  }
                  onBlur={() =>
                    changeShareText(user.id, normalizeAmountInput(text))
                  }
                  style={styles.input}
                />
              </View>
            )}
          </ShareRow>
          {areErrorsVisible && error && (
            <View style={styles.error}>
              <FieldMessage error={error} />
            </View>
          )}
        </Fragment>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    width: 120,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    fontFamily: fontFamilies.bold,
    textAlign: 'right',
  },
  error: { paddingHorizontal: spacing.gutter },
}));
