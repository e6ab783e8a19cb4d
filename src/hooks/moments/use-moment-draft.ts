import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { getLastSelection } from '@/services/moments/audience';
import type { DraftState } from '@/services/moments/draft-store';
import { momentQueryKeys } from '@/services/moments/moment-queries';
import type { AudienceSelection } from '@/services/moments/types';
import { logError } from '@/utils/log-error';

import { useMomentSettings } from './use-moment-settings';

interface DraftPublishing {
  /** The draft's audience, else the last one used. Null until either is known. */
  selection: AudienceSelection | null;
  canPublish: boolean;
  publishDraft(): Promise<void>;
}

export function useDraftState(): DraftState {
  return useStore(useAccount().moments.drafts.store);
}

export function useDraftPublishing(): DraftPublishing {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { moments, platform, push, queryClient } = useAccount();
  const { draft, preparingCount } = useDraftState();
  const { data: settings } = useMomentSettings();

  const selection =
    draft.selection ?? (settings ? getLastSelection(settings) : null);
  const canPublish =
    selection !== null && draft.items.length > 0 && preparingCount === 0;

  async function publishDraft(): Promise<void> {
    const moment = canPublish && (await moments.drafts.publishDraft(selection));
    if (!moment) {
      return;
    }

    // The user may have left the composer during the upload.
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Moments' });
    }
    platform.haptics.play('success');
    showToast(t('moments.composer.shared'));
    await queryClient.refetchQueries({ queryKey: momentQueryKeys.settings });
    await push.requestPermission().catch((error: unknown) => {
      logError('Could not request the notification permission', error);
    });
  }

  return { selection, canPublish, publishDraft };
}
