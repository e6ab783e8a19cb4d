import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import { useOpenServiceLink } from '@/hooks/account/use-open-service-link';

const LINK_NAMES = ['termsUrl', 'privacyPolicyUrl', 'supportUrl'] as const;

export function LegalNotice(): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenServiceLink();

  return (
    <View>
      <Text variant="small" color="textSecondary">
        {t('account.legalNotice')}
      </Text>
      <View style={styles.links}>
        {LINK_NAMES.map((name) => (
          <Pressable
            key={name}
            role="link"
            onPress={() => openLink(name)}
            style={styles.link}
          >
            <Text variant="small" weight="bold" color="primaryText">
              {t(`account.links.${name}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
