import { useEffect, useEffectEvent } from 'react';

import type { ChangeAction } from '@/services/messaging/history/stored-message';

import { useMessaging } from './use-messaging';

/** Calls `listener` when an edit, a reaction or a deletion was refused and rolled back. */
export function useActionFailureListener(
  listener: (action: ChangeAction['kind']) => void,
): void {
  const { onChangeFailure } = useMessaging();
  const handleFailure = useEffectEvent(listener);

  useEffect(
    () => onChangeFailure((action) => handleFailure(action)),
    [onChangeFailure],
  );
}
