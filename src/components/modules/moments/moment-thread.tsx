import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NextPageButton } from '@/components/common/next-page-button';
import { Text } from '@/components/ui/text';
import type { TextInputHandle } from '@/components/ui/text-input';
import { spacing } from '@/config/theme';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { useCommentForm } from '@/hooks/moments/use-comment-form';
import { useMomentComments } from '@/hooks/moments/use-moment-lists';
import { formatTimeAgo } from '@/i18n/format-date';
import type { Moment, MomentComment } from '@/services/moments/types';

import { CommentInput } from './comment-input';
import { CommentOverlay, type CommentOverlayRequest } from './comment-overlay';
import { CommentRow } from './comment-row';
import { CommentsStatus } from './comments-status';
import { MomentCard } from './moment-card';
import { MomentOverlay, type OverlayRequest } from './moment-overlay';

const VISIBLE_HEADER_HEIGHT = 120;

interface Props {
  moment: Moment;
  onDeleted(): void;
}

/** A Moment above its comments, newest first, and the comment input. */
export function MomentThread({ moment, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: user } = useCurrentUser();
  const query = useMomentComments(moment.id);
  const form = useCommentForm(moment.id);
  const listRef = useRef<FlashListRef<MomentComment>>(null);
  const inputRef = useRef<TextInputHandle>(null);
  const [overlay, setOverlay] = useState<OverlayRequest | null>(null);
  const [commentOverlay, setCommentOverlay] =
    useState<CommentOverlayRequest | null>(null);

  const { pendingComment } = form;
  const isSending =
    pendingComment !== null &&
    !query.data?.some(({ id }) => id === pendingComment.id);

  function submitComment(): void {
    form.submitComment();

    // Shows the end of the card, where the new comment appears.
    const headerHeight = listRef.current?.getFirstItemOffset() ?? 0;
    listRef.current?.scrollToOffset({
      offset: Math.max(0, headerHeight - VISIBLE_HEADER_HEIGHT),
      animated: true,
    });
  }

  function renderComment(comment: MomentComment): ReactElement {
    return (
      <CommentRow
        author={comment.author}
        text={comment.text}
        status={formatTimeAgo(comment.createdAt)}
        onOpenMenu={() => setCommentOverlay({ kind: 'menu', comment })}
      />
    );
  }

  const header = (
    <>
      <MomentCard
        isDetail
        moment={moment}
        onOpenOverlay={setOverlay}
        onOpenComments={() => inputRef.current?.focus()}
      />
      <Text role="heading" variant="label" style={styles.heading}>
        {t('moments.comments.title')}
      </Text>
      {isSending && user && (
        <CommentRow
          author={user}
          text={pendingComment.text}
          status={t('moments.comments.sending')}
        />
      )}
    </>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={query.data}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => renderComment(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={isSending ? null : <CommentsStatus query={query} />}
        ListFooterComponent={<NextPageButton query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <CommentInput form={form} inputRef={inputRef} onSubmit={submitComment} />
      {overlay && (
        <MomentOverlay
          request={overlay}
          onChange={setOverlay}
          onDeleted={onDeleted}
        />
      )}
      {commentOverlay && (
        <CommentOverlay
          moment={moment}
          request={commentOverlay}
          onChange={setCommentOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
});
