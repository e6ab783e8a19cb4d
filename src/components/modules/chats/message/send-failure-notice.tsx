import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { SendFailure } from '@/services/messaging/view-models';

interface Props {
  failure: SendFailure;
  onRetry: () => void;
}

export function SendFailureNotice({ failure, onRetry }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.notice}>
      <Text variant="caption" color="danger" align="right" style={styles.text}>
        {t(`conversation.failure.${failure}`)}
      </Text>
      <Button
        variant="dangerSecondary"
        size="small"
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  text: { flexShrink: 1 },
});
