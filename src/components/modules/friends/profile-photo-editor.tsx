import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/avatar';
import { PhotoEditor } from '@/components/modules/media/photo-editor';
import { useProfilePhotoMutation } from '@/hooks/friends/use-profile-photo';
import type { CurrentUser } from '@/services/account/current-user';

const AVATAR_SIZE = 112;

interface Props {
  user: CurrentUser;
}

/** The user's own avatar. A new photo is saved as soon as it is picked. */
export function ProfilePhotoEditor({ user }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate: setPhoto, isPending } = useProfilePhotoMutation();

  return (
    <PhotoEditor
      label={t('friends.photo.change')}
      title={t('friends.photo.title')}
      removeLabel={t('friends.photo.remove')}
      hasPhoto={Boolean(user.avatarUrl)}
      isSaving={isPending}
      onChange={setPhoto}
    >
      <Avatar
        id={user.id}
        name={user.displayName}
        photoUrl={user.avatarUrl}
        size={AVATAR_SIZE}
      />
    </PhotoEditor>
  );
}
