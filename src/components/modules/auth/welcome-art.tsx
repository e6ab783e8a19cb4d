import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { durationsMs, radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

const ENTRANCE_INTERVAL_MS = 300;

function createEntrance(position: number): FadeInDown {
  return FadeInDown.duration(durationsMs.slow).delay(
    position * ENTRANCE_INTERVAL_MS,
  );
}

/** Decorative: a sunset under a sample chat. */
export function WelcomeArt(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      <Image
        source={require('../../../../assets/illustrations/sunset.svg')}
        alt=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        entering={createEntrance(1)}
        style={[styles.bubble, styles.question]}
      >
        <Text variant="small" weight="bold" allowFontScaling={false}>
          {t('auth.welcome.artQuestion')}
        </Text>
      </Animated.View>
      <Animated.View
        entering={createEntrance(2)}
        style={[styles.bubble, styles.answer]}
      >
        <Text
          variant="small"
          weight="bold"
          color="onPrimary"
          allowFontScaling={false}
        >
          {t('auth.welcome.artAnswer')}
        </Text>
      </Animated.View>
      <Animated.View
        entering={createEntrance(3)}
        style={[styles.bubble, styles.payment]}
      >
        <IconCircle icon="arrow-down" tone="success" size={36} />
        <View>
          <Text variant="small" weight="bold" allowFontScaling={false}>
            {t('auth.welcome.artAmount')}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
          >
            {t('auth.welcome.artPayment')}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 176,
    maxHeight: 440,
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.primarySurface,
  },
  bubble: {
    alignSelf: 'flex-end',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  question: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  answer: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  payment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingLeft: spacing.sm,
    borderBottomRightRadius: 6,
  },
}));
