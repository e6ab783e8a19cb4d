import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/common/header';
import { QrCode } from '@/components/common/qr-code';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { AmountSkeleton } from '@/components/modules/wallet/amount-skeleton';
import { UserIdentity } from '@/components/modules/wallet/user-identity';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { radii, spacing } from '@/config/theme';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { usePlatform } from '@/hooks/app/use-platform';
import { createStyles } from '@/hooks/use-theme';
import { toUserSummary } from '@/services/account/current-user';
import { createPaymentCode } from '@/services/wallet/payment-code';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = usePlatform();
  const currentUser = useCurrentUser();
  const username = currentUser.data?.username;

  async function copyUsername(): Promise<void> {
    await clipboard.copyText(`@${username}`);
    showToast(t('wallet.receive.copied'));
  }

  return (
    <Screen
      scrollable
      header={<Header title={t('wallet.actions.receive')} />}
      footer={
        <Button
          icon="copy-outline"
          label={t('wallet.receive.copy')}
          disabled={!username}
          onPress={copyUsername}
        />
      }
    >
      <QueryState query={currentUser} skeleton={<AmountSkeleton />}>
        {(user) => (
          <View style={styles.content}>
            <View style={styles.card}>
              <UserIdentity user={toUserSummary(user)} />
              <View style={styles.code}>
                <QrCode
                  value={createPaymentCode(user.username)}
                  label={t('wallet.receive.code', { username: user.username })}
                  size={208}
                />
              </View>
            </View>
            <Text color="textSecondary" align="center">
              {t('wallet.receive.description')}
            </Text>
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  card: {
    gap: spacing.gutter,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.primarySurface,
  },
  code: { alignItems: 'center' },
}));
