import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QrCode } from '@/components/common/qr-code';
import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useLinkRequest } from '@/hooks/devices/use-link-request';
import { createStyles } from '@/hooks/use-theme';
import { getErrorMessage } from '@/i18n/error-message';

const CODE_SIZE = 265;
const PANEL_SIZE = CODE_SIZE + 2 * spacing.gutter;

/** The QR code, or what stands in its way. */
export function LinkCodePanel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { code, isScanned, error, retry } = useLinkRequest();

  if (error) {
    return (
      <View style={[styles.panel, styles.message]}>
        <IconCircle icon="cloud-offline-outline" tone="warning" size={64} />
        <Text role="alert" align="center">
          {getErrorMessage(error)}
        </Text>
        <Button size="small" label={t('common.retry')} onPress={retry} />
      </View>
    );
  }

  if (isScanned) {
    return (
      <View role="status" style={[styles.panel, styles.message]}>
        <IconCircle icon="phone-portrait-outline" tone="success" size={64} />
        <Text variant="heading" align="center">
          {t('desktop.link.scanned')}
        </Text>
        <Button
          size="small"
          variant="text"
          label={t('desktop.link.newCode')}
          onPress={retry}
        />
      </View>
    );
  }

  if (code === undefined) {
    return (
      <Skeleton width={PANEL_SIZE} height={PANEL_SIZE} radius={radii.card} />
    );
  }

  return (
    <View style={styles.panel}>
      <QrCode
        value={code}
        label={t('desktop.link.codeLabel')}
        size={CODE_SIZE}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    width: PANEL_SIZE,
    height: PANEL_SIZE,
    borderRadius: radii.card,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.border,
  },
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    backgroundColor: colors.surface,
  },
}));
