import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';

export function OtherTabScreen({
  onTakeOver,
}: {
  onTakeOver: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="browsers-outline"
        accentIcon="chatbubbles"
        title={t('desktop.otherTab.title')}
        description={t('desktop.otherTab.description')}
        action={{ label: t('desktop.otherTab.takeOver'), onPress: onTakeOver }}
      />
    </Screen>
  );
}
