import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Logo } from '@/components/common/logo';
import { Screen } from '@/components/common/screen';
import { WelcomeArt } from '@/components/modules/auth/welcome-art';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useSessionState } from '@/hooks/app/use-session-state';

const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const navigation = useAppNavigation();
  const session = useSessionState();
  const hasSessionExpired =
    session.status === 'signed_out' && session.reason === 'expired';

  const footer = (
    <>
      {hasSessionExpired && <Banner message={t('errors.unauthorized')} />}
      <Button
        label={t('auth.welcome.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant="secondary"
        label={t('auth.welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );

  return (
    <Screen scrollable footer={footer}>
      <View style={styles.logo}>
        <Logo withName />
      </View>
      <WelcomeArt />
      <View style={styles.text}>
        <Text
          role="heading"
          variant={width < MIN_WIDTH_FOR_DISPLAY_TITLE ? 'title' : 'display'}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('auth.welcome.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.welcome.description')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', paddingTop: spacing.xs },
  text: { gap: spacing.sm, marginVertical: 'auto', paddingTop: spacing.xs },
});
