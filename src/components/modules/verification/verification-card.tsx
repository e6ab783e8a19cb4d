import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing, type Tone, toneColors } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/types';

type Status = Schemas['VerificationStatus'];

const APPEARANCES: Record<Status, { icon: IconName; tone: Tone }> = {
  none: { icon: 'shield-checkmark', tone: 'primary' },
  pending: { icon: 'time', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
  rejected: { icon: 'alert', tone: 'danger' },
};

export function VerificationCard({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { icon, tone } = APPEARANCES[status];
  const { background, foreground } = toneColors[tone];

  return (
    <Pressable
      onPress={() => navigation.navigate('VerifyIdentity')}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <IconCircle filled icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="label">{t(`verification.card.${status}.title`)}</Text>
        <Text variant="small" color="textSecondary">
          {t(`verification.card.${status}.description`)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
