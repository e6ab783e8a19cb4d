import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';

interface Props {
  title?: string;
  /** Replaces the title and fills the available width. */
  center?: ReactNode;
  trailing?: ReactNode;
  backIcon?: 'chevron-back' | 'close';
  onBack?: () => void;
}

/** The header of a stack screen. */
export function Header({
  title,
  center,
  trailing,
  backIcon = 'chevron-back',
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = onBack !== undefined || navigation.canGoBack();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBackButton && (
          <IconButton
            icon={backIcon}
            label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      <View style={styles.center}>
        {center}
        {title !== undefined && (
          <Text role="heading" variant="label" align="center" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {(trailing || !center) && <View style={styles.side}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  side: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  center: { flex: 1 },
});
