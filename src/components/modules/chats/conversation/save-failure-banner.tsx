import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { spacing } from '@/config/theme';
import { useMessagingState } from '@/hooks/messaging/use-messaging';

/** Renders nothing unless a restart would lose a draft or a queued message. */
export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasUnsavedInput = useMessagingState(
    ({ unsavedKeys }) => unsavedKeys.length > 0,
  );

  if (!hasUnsavedInput) {
    return null;
  }

  return (
    <Banner
      tone="danger"
      message={t('conversation.saveFailed')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
