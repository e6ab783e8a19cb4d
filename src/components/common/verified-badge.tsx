import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

export function VerifiedBadge({ size = 17 }: { size?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('common.verified')}>
      <Icon name="checkmark-circle" size={size} color="verified" />
    </View>
  );
}
