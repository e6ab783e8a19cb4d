import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pressable } from '@/components/ui/pressable';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { useBanks } from '@/hooks/wallet/use-payment-methods';
import { i18n } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import { foldText } from '@/utils/fold-text';

type Bank = Schemas['Bank'];

const BORDER_WIDTH = 2;
const BANK_CODE_PATTERN = /^\d{3}$/;

function findBank(banks: Bank[], code: string): Bank {
  return (
    banks.find((bank) => bank.code === code) ?? {
      code,
      name: i18n.t('paymentMethods.otherBank', { code }),
    }
  );
}

/** Any three-digit code is a result, so that a bank outside the list can be chosen. */
function searchBanks(banks: Bank[], query: string): Bank[] {
  return BANK_CODE_PATTERN.test(query)
    ? [findBank(banks, query)]
    : banks.filter(({ code, name }) =>
        foldText(`${code} ${name}`).includes(foldText(query)),
      );
}

/** Chooses a bank code for the enclosing Formik form. */
export function BankField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const banksQuery = useBanks();
  const [{ value: bankCode }, meta, helpers] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const error = meta.touched ? meta.error : undefined;
  const label = t('paymentMethods.bank');
  const text = bankCode
    ? findBank(banksQuery.data ?? [], bankCode).name
    : t('paymentMethods.chooseBank');

  function selectBank({ code }: Bank): void {
    void helpers.setValue(code);
    setIsOpen(false);
    setSearchText('');
  }

  return (
    <View style={styles.field}>
      <Text variant="small" weight="bold">
        {label}
      </Text>
      <Pressable
        aria-label={`${label}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <Text color={bankCode ? 'text' : 'textSecondary'} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Pressable>
      <FieldMessage error={error} />
      <Sheet
        visible={isOpen}
        title={t('paymentMethods.chooseBank')}
        description={t('paymentMethods.bankHint')}
        onClose={() => setIsOpen(false)}
      >
        <SearchField value={searchText} onChangeText={setSearchText} />
        <QueryState query={banksQuery} skeleton={<ListSkeleton rowCount={4} />}>
          {(banks) => (
            <ListGroup>
              {searchBanks(banks, searchText.trim()).map((bank) => (
                <ListRow
                  key={bank.code}
                  title={bank.name}
                  value={bank.code}
                  trailing={null}
                  onPress={() => selectBank(bank)}
                />
              ))}
            </ListGroup>
          )}
        </QueryState>
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
