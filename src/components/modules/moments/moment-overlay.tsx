import { type ReactElement, useEffect } from 'react';

import { MediaViewer } from '@/components/modules/media/media-viewer';
import { ReportSheet } from '@/components/modules/reports/report-sheet';
import { useCachedMoment } from '@/hooks/moments/use-moment';
import { listMediaItems } from '@/services/moments/moment-media';

import { DeleteMomentsSheet } from './delete-moments-sheet';
import { EditAudienceSheet } from './edit-audience-sheet';
import { MomentMenu } from './moment-menu';

export type OverlayRequest =
  | { kind: 'viewer'; momentId: string; itemIndex: number }
  | { kind: 'menu' | 'audience' | 'deletion' | 'report'; momentId: string };

interface Props {
  request: OverlayRequest;
  onChange(request: OverlayRequest | null): void;
  onDeleted?(): void;
}

/**
 * The viewer or sheet that a card opened. It is outside the card, which a list
 * may recycle, and it closes when its Moment leaves the cache.
 */
export function MomentOverlay({
  request,
  onChange,
  onDeleted,
}: Props): ReactElement | null {
  const { momentId } = request;
  const moment = useCachedMoment(momentId);
  const closeOverlay = (): void => onChange(null);

  useEffect(() => {
    if (!moment) {
      onChange(null);
    }
  }, [moment, onChange]);

  if (!moment) {
    return null;
  }

  switch (request.kind) {
    case 'viewer':
      return (
        <MediaViewer
          items={listMediaItems(moment)}
          initialIndex={request.itemIndex}
          title={moment.owner.displayName}
          caption={moment.caption}
          onClose={closeOverlay}
        />
      );
    case 'menu':
      return (
        <MomentMenu
          moment={moment}
          onSelect={(kind) => onChange({ kind, momentId })}
          onClose={closeOverlay}
        />
      );
    case 'audience':
      return <EditAudienceSheet moments={[moment]} onClose={closeOverlay} />;
    case 'report':
      return (
        <ReportSheet
          target={{ type: 'moment', id: momentId }}
          onClose={closeOverlay}
        />
      );
    case 'deletion':
      return (
        <DeleteMomentsSheet
          momentIds={[momentId]}
          onDeleted={onDeleted}
          onClose={closeOverlay}
        />
      );
  }
}
