import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { DeviceList } from '@/components/modules/devices/device-list';
import { LinkIllustration } from '@/components/modules/devices/link-illustration';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import { useDevices } from '@/hooks/account/use-devices';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { apiUrl, platform } = useAccount();
  const isOnline = useIsOnline();
  const devices = useDevices();
  const isPhone = platform.device.type !== 'desktop';

  const header = (
    <>
      <Header title={t('devices.title')} />
      {devices.data && <OfflineBanner />}
    </>
  );
  const footer = isPhone && (
    <Button
      icon="qr-code-outline"
      label={t('devices.link.title')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('LinkDevice')}
    />
  );
  const skeleton = [0, 1].map((index) => (
    <Skeleton key={index} height={sizes.chatRow} radius={radii.card} />
  ));

  return (
    <Screen scrollable header={header} footer={footer}>
      <QueryState query={devices} skeleton={<>{skeleton}</>}>
        {(items) => (
          <>
            <View style={styles.introduction}>
              <LinkIllustration width={200} />
              <Text color="textSecondary" align="center">
                {isPhone
                  ? t('devices.phoneIntroduction', {
                      host: new URL(apiUrl).host,
                    })
                  : t('devices.desktopIntroduction')}
              </Text>
            </View>
            <DeviceList devices={items} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
});
