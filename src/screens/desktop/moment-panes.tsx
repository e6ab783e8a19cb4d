import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { showToast } from '@/components/ui/toast';
import { MAX_MOMENT_ITEM_COUNT } from '@/config/moments';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useFileDrop } from '@/hooks/desktop/use-file-drop';
import { useIsSectionSelected } from '@/hooks/desktop/use-is-section-selected';
import { useDraftState } from '@/hooks/moments/use-moment-draft';
import type { PickedMedia } from '@/platform/media';
import { MomentsScreen } from '@/screens/moments/moments-screen';

/** Apart from the feed, so that typing a caption does not render the feed again. */
function DraftFileReceiver(): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { drafts } = useAccount().moments;
  const { draft, preparingCount, isPublishing } = useDraftState();

  function addMedia(media: PickedMedia[]): void {
    const remainingCount =
      MAX_MOMENT_ITEM_COUNT - draft.items.length - preparingCount;

    if (media.length > remainingCount) {
      const count = MAX_MOMENT_ITEM_COUNT;
      showToast(t('desktop.drop.momentLimit', { count }), 'neutral');
    }
    void drafts.addItems(media);
    navigation.navigate('NewMoment');
  }

  useFileDrop(addMedia, useIsSectionSelected() && !isPublishing);

  return null;
}

export function DesktopMomentFeed(): ReactElement {
  return (
    <>
      <MomentsScreen />
      <DraftFileReceiver />
    </>
  );
}

export function EmptyMomentDetail(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="images-outline"
      accentIcon="add"
      title={t('desktop.empty.momentsTitle')}
      description={t('desktop.empty.momentsDescription')}
      action={{
        label: t('desktop.empty.momentsAction'),
        icon: 'camera-outline',
        onPress: () => navigation.navigate('NewMoment'),
      }}
    />
  );
}
