import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** While `enabled`, asks for confirmation before the screen is left by any back action. */
export function DiscardGuard({ enabled }: { enabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(enabled, ({ data }) => setPendingAction(data.action));

  function discard(): void {
    if (pendingAction) {
      setPendingAction(undefined);
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <ConfirmSheet
      destructive
      visible={pendingAction !== undefined}
      title={t('common.discardTitle')}
      description={t('common.discardDescription')}
      confirmLabel={t('common.discard')}
      onConfirm={discard}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
