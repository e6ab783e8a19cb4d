import { type ReactElement, useState } from 'react';

import { FriendPicker } from '@/components/modules/friends/friend-picker';
import { Sheet } from '@/components/ui/sheet';
import { MAX_EXCLUDED_USER_COUNT } from '@/config/moments';
import type { Schemas } from '@/services/api/types';

import { SheetSubmit } from './sheet-submit';

interface Props {
  title: string;
  description: string;
  initialIds: string[];
  initialUsers: Schemas['UserSummary'][];
  submitLabel: string;
  isSaving?: boolean;
  error?: Error | null;
  onSubmit(userIds: string[]): void;
  onClose(): void;
}

/** Edits a list of excluded friends. It is open while it is mounted. */
export function FriendPickerSheet({
  initialIds,
  initialUsers,
  submitLabel,
  isSaving,
  error,
  onSubmit,
  ...sheetProps
}: Props): ReactElement {
  const [selectedIds, setSelectedIds] = useState(initialIds);

  return (
    <Sheet
      visible
      fullHeight
      {...sheetProps}
      footer={
        <SheetSubmit
          label={submitLabel}
          loading={isSaving}
          error={error}
          onPress={() => onSubmit(selectedIds)}
        />
      }
    >
      <FriendPicker
        selectedIds={selectedIds}
        preselectedUsers={initialUsers}
        maxCount={MAX_EXCLUDED_USER_COUNT}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}
