import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE, radii } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { createStyles } from '@/hooks/use-theme';

const CIRCLE_SIZE = 56;

const ACTIONS = [
  { name: 'addMoney', icon: 'add', route: 'AddMoney' },
  { name: 'transfer', icon: 'arrow-up', route: 'ChooseRecipient' },
  { name: 'splitBill', icon: 'pie-chart-outline', route: 'NewSplitBill' },
  { name: 'receive', icon: 'qr-code-outline', route: 'Receive' },
] as const;

export function WalletActions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.actions, !isOnline && styles.disabled]}>
      {ACTIONS.map(({ name, icon, route }) => (
        <Pressable
          key={name}
          aria-label={t(`wallet.actions.${name}`)}
          disabled={!isOnline}
          onPress={() => navigation.navigate(route)}
          style={styles.action}
        >
          <View style={styles.circle}>
            <Icon name={icon} color="primaryText" />
          </View>
          <Text
            variant="caption"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {t(`wallet.actions.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexDirection: 'row' },
  disabled: { opacity: 0.4 },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.input,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
  label: { fontSize: 13, lineHeight: 18 },
}));
