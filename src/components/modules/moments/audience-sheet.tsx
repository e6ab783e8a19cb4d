import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import {
  getViewerCount,
  useAudiencePreview,
} from '@/hooks/moments/use-audience-preview';
import type { Audience, AudienceSelection } from '@/services/moments/types';

import { AudienceOptions } from './audience-options';
import { AccessChanges, PrivacyNotice } from './audience-preview';
import { appendViewerCount } from './audience-text';
import { CloseListSheet } from './close-list-sheet';
import { FriendPickerSheet } from './friend-picker-sheet';
import { SheetSubmit } from './sheet-submit';

interface Props {
  /** Empty for a Moment that is not shared yet. */
  momentIds: string[];
  /** Null selects no option. */
  initialSelection: AudienceSelection | null;
  /** When it changes, the form starts again from `initialSelection`. */
  revision?: string;
  isSaving?: boolean;
  error?: Error | null;
  onSubmit(selection: AudienceSelection): void;
  onClose(): void;
}

/** Chooses an audience and previews its effect. It is open while it is mounted. */
export function AudienceSheet({
  momentIds,
  initialSelection,
  revision,
  isSaving,
  error,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [audience, setAudience] = useState(initialSelection?.audience);
  const [exceptUserIds, setExceptUserIds] = useState(
    initialSelection?.exceptUserIds ?? [],
  );
  const [editedList, setEditedList] = useState<'close' | 'except' | null>(null);

  const [shownRevision, setShownRevision] = useState(revision);
  if (revision !== shownRevision) {
    setShownRevision(revision);
    setAudience(initialSelection?.audience);
    setExceptUserIds(initialSelection?.exceptUserIds ?? []);
  }

  const selection = audience
    ? { audience, exceptUserIds: audience === 'except' ? exceptUserIds : [] }
    : null;
  const preview = useAudiencePreview(selection, momentIds);
  const exceptUsers = preview.data?.exceptUsers ?? [];
  const isShared = momentIds.length > 0;

  function selectAudience(nextAudience: Audience): void {
    if (nextAudience === 'except' && exceptUserIds.length === 0) {
      setEditedList('except');
    } else {
      setAudience(nextAudience);
    }
  }

  function submitExceptList(userIds: string[]): void {
    setExceptUserIds(userIds);
    setEditedList(null);

    if (userIds.length > 0) {
      setAudience('except');
    } else if (audience === 'except') {
      setAudience('friends');
    }
  }

  return (
    <>
      <Sheet
        visible
        title={t('moments.audience.title', { count: momentIds.length || 1 })}
        description={t(
          isShared
            ? 'moments.audience.editDescription'
            : 'moments.audience.composerDescription',
        )}
        onClose={onClose}
        footer={
          <>
            {isShared && selection && <AccessChanges query={preview} />}
            <SheetSubmit
              label={appendViewerCount(
                t(isShared ? 'common.save' : 'common.done'),
                audience,
                getViewerCount(preview),
              )}
              disabled={!selection}
              loading={isSaving}
              error={error}
              onPress={() => selection && onSubmit(selection)}
            />
          </>
        }
      >
        <PrivacyNotice query={preview} />
        <AudienceOptions
          audience={audience}
          exceptUsers={exceptUsers}
          onSelect={selectAudience}
          onEditCloseList={() => setEditedList('close')}
          onEditExceptList={() => setEditedList('except')}
        />
      </Sheet>
      {editedList === 'close' && (
        <CloseListSheet onClose={() => setEditedList(null)} />
      )}
      {editedList === 'except' && (
        <FriendPickerSheet
          title={t('moments.audience.exceptTitle')}
          description={t('moments.audience.exceptDescription')}
          submitLabel={t('common.done')}
          initialIds={exceptUserIds}
          initialUsers={exceptUsers}
          onSubmit={submitExceptList}
          onClose={() => setEditedList(null)}
        />
      )}
    </>
  );
}
