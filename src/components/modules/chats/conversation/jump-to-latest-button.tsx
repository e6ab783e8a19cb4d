import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { durationsMs, radii, shadows, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { KeyboardLiftedView } from '../keyboard-layout';

/** The delay hides the button while the list scrolls to a tall new message. */
const ENTERING_ANIMATION = FadeIn.duration(durationsMs.fast).delay(
  durationsMs.slow,
);

interface Props {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  unreadCount,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <KeyboardLiftedView style={styles.container}>
      <Animated.View entering={ENTERING_ANIMATION} style={styles.button}>
        <IconButton
          variant="plain"
          icon="chevron-down"
          label={t('conversation.jumpToLatest')}
          badgeCount={unreadCount}
          onPress={onPress}
        />
      </Animated.View>
    </KeyboardLiftedView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  button: {
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `${shadows.low}, ${shadows.high}`,
  },
}));
