import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { getTabIcons } from '@/components/common/tab-bar';
import { TabItem } from '@/components/common/tab-item';
import { Badge, useBadgeLabel } from '@/components/ui/badge';
import { Pressable } from '@/components/ui/pressable';
import { radii } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { createStyles } from '@/hooks/use-theme';

import type { DesktopSection } from './sections';

interface ItemProps {
  label: string;
  badgeCount: number;
  selected: boolean;
  onPress: () => void;
}

function AccountItem({
  label,
  badgeCount,
  selected,
  onPress,
}: ItemProps): ReactElement {
  const styles = useStyles();
  const { userId } = useAccount();
  const { data: user } = useCurrentUser();

  return (
    <Pressable
      role="tab"
      aria-label={useBadgeLabel(label, badgeCount)}
      aria-selected={selected}
      onPress={() => onPress()}
      style={[styles.account, selected && styles.selectedAccount]}
    >
      <Avatar
        id={userId}
        name={user?.displayName ?? label}
        photoUrl={user?.avatarUrl}
        size={40}
      />
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Pressable>
  );
}

function useNoBadgeCount(): undefined {
  return undefined;
}

interface Props {
  section: DesktopSection;
  isSelected: boolean;
  onPress: () => void;
}

export function RailItem({
  section: { name, titleKey, useBadgeCount = useNoBadgeCount },
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const badgeCount = useBadgeCount() ?? 0;
  const itemProps = {
    label: t(titleKey),
    badgeCount,
    selected: isSelected,
    onPress,
  };

  return name === 'Me' ? (
    <AccountItem {...itemProps} />
  ) : (
    <TabItem {...itemProps} {...getTabIcons(name)} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  account: {
    alignSelf: 'center',
    marginTop: 'auto',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedAccount: { borderColor: colors.primaryText },
  badge: { position: 'absolute', top: -4, right: -6 },
}));
