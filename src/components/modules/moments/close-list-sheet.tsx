import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { FriendPicker } from '@/components/modules/friends/friend-picker';
import { Sheet } from '@/components/ui/sheet';
import { useCloseListEditor } from '@/hooks/friends/use-close-list';

import { SheetSubmit } from './sheet-submit';

/** Edits the close list without leaving the audience sheet. */
export function CloseListSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { query, selectedIds, setSelectedIds, hasChanges, saveMutation } =
    useCloseListEditor();

  return (
    <Sheet
      visible
      fullHeight
      title={t('friends.closeList.title')}
      description={t('friends.closeList.description')}
      onClose={onClose}
      footer={
        <SheetSubmit
          label={t('common.save')}
          disabled={!hasChanges}
          loading={saveMutation.isPending}
          error={saveMutation.error}
          onPress={() => saveMutation.mutate(undefined, { onSuccess: onClose })}
        />
      }
    >
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {(users) => (
          <FriendPicker
            selectedIds={selectedIds}
            preselectedUsers={users}
            onChange={setSelectedIds}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
