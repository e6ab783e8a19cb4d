import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';
import { useIsOnline } from '@/hooks/use-is-online';

import { Banner } from './banner';

/** Renders nothing while the device is online. */
export function OfflineBanner({
  message,
}: {
  message?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      message={message ?? t('common.offline')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
