import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

export function ChatIllustration(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.disc}>
      <View style={[styles.bubble, styles.incoming]}>
        <Text variant="heading" allowFontScaling={false}>
          👋
        </Text>
      </View>
      <View style={[styles.bubble, styles.outgoing]}>
        <Icon name="ellipsis-horizontal" size={32} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 170,
    height: 170,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySurface,
  },
  bubble: {
    position: 'absolute',
    width: 76,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  incoming: {
    top: 38,
    left: -16,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.accent,
  },
  outgoing: {
    right: -16,
    bottom: 28,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
}));
