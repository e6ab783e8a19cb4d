import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/modules/reports/report-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useAccount } from '@/hooks/app/use-account';
import type { Moment, MomentComment } from '@/services/moments/types';

import { DeleteCommentSheet } from './delete-comment-sheet';

export interface CommentOverlayRequest {
  kind: 'menu' | 'deletion' | 'report';
  comment: MomentComment;
}

interface Props {
  moment: Moment;
  request: CommentOverlayRequest;
  onChange(request: CommentOverlayRequest | null): void;
}

/** The sheet that is open for one comment. */
export function CommentOverlay({
  moment,
  request: { kind, comment },
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const closeOverlay = (): void => onChange(null);

  const actions: (SheetAction | false)[] = [
    comment.author.id !== userId && {
      label: t('reports.action'),
      icon: 'flag-outline',
      destructive: true,
      onPress: () => onChange({ kind: 'report', comment }),
    },
    [comment.author.id, moment.owner.id].includes(userId) && {
      label: t('moments.comments.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => onChange({ kind: 'deletion', comment }),
    },
  ];

  switch (kind) {
    case 'menu':
      return (
        <ActionSheet
          visible
          title={t('moments.comments.menuTitle', {
            name: comment.author.displayName,
          })}
          actions={actions.filter((action) => action !== false)}
          onClose={closeOverlay}
        />
      );
    case 'deletion':
      return (
        <DeleteCommentSheet
          momentId={moment.id}
          commentId={comment.id}
          onClose={closeOverlay}
        />
      );
    case 'report':
      return (
        <ReportSheet
          target={{ type: 'comment', id: comment.id }}
          onClose={closeOverlay}
        />
      );
  }
}
