import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Logo } from '@/components/common/logo';
import { LinkCodePanel } from '@/components/modules/desktop/link-code-panel';
import { LinkIllustration } from '@/components/modules/devices/link-illustration';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useSessionState } from '@/hooks/app/use-session-state';
import { createStyles } from '@/hooks/use-theme';

const STEP_NAMES = ['openApp', 'openDevices', 'scan'] as const;

export function LinkScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSessionState();
  const wasUnlinked =
    session.status === 'signed_out' && session.reason === 'expired';

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Logo size={44} withName />
      <View style={styles.card}>
        {wasUnlinked && <Banner message={t('desktop.link.unlinked')} />}
        <View style={styles.columns}>
          <View style={styles.instructions}>
            <LinkIllustration width={150} />
            <Text role="heading" variant="title">
              {t('desktop.link.title')}
            </Text>
            {STEP_NAMES.map((name, index) => (
              <View key={name} style={styles.step}>
                <View style={styles.stepNumber}>
                  <Text variant="small" weight="bold" color="primaryText">
                    {index + 1}
                  </Text>
                </View>
                <Text style={styles.stepText}>{t(`desktop.link.${name}`)}</Text>
              </View>
            ))}
          </View>
          <LinkCodePanel />
        </View>
      </View>
      <View style={styles.footer}>
        <Icon name="lock-closed" size={14} color="textSecondary" />
        <Text variant="small" color="textSecondary">
          {t('desktop.encrypted')}
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
  },
  card: {
    width: '100%',
    maxWidth: 900,
    gap: spacing.xl,
    padding: 40,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  instructions: { flex: 1, minWidth: 240, gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepNumber: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
  stepText: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
