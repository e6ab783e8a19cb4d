import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { showErrorToast } from '@/components/ui/toast';
import { spacing } from '@/config/theme';
import { useUpdateGroup } from '@/hooks/messaging/use-chat-mutations';
import type { ChatDetails } from '@/services/messaging/view-models';

import { ChatAvatar } from '../chat-avatar';
import { GroupPhotoEditor, LARGE_AVATAR_SIZE } from '../group-photo-editor';
import { ChatIdentity } from './chat-identity';
import { MuteRow } from './mute-row';
import { RenameGroupSheet } from './rename-group-sheet';

interface Props {
  chat: ChatDetails;
  isAdmin: boolean;
}

/** A group's photo, name and settings. */
export function GroupInfoHeader({ chat, isAdmin }: Props): ReactElement {
  const { t } = useTranslation();
  const updateGroup = useUpdateGroup(chat.id);
  const [isRenaming, setIsRenaming] = useState(false);

  const avatar = <ChatAvatar chat={chat} size={LARGE_AVATAR_SIZE} />;
  const editableAvatar = (
    <GroupPhotoEditor
      hasPhoto={chat.photoUrl !== null}
      isSaving={updateGroup.isPending}
      onChange={(photo) =>
        void updateGroup.mutateAsync({ photo }).catch(showErrorToast)
      }
    >
      {avatar}
    </GroupPhotoEditor>
  );

  return (
    <View style={styles.header}>
      <ChatIdentity
        chat={chat}
        avatar={isAdmin ? editableAvatar : avatar}
        subtitle={t(
          chat.isMember
            ? 'chatInfo.group.subtitle'
            : 'chatInfo.group.notMember',
        )}
      />
      {chat.isMember && (
        <ListGroup>
          {isAdmin && (
            <ListRow
              icon="pencil-outline"
              title={t('chatInfo.group.rename')}
              onPress={() => setIsRenaming(true)}
            />
          )}
          <MuteRow chat={chat} />
        </ListGroup>
      )}
      {isRenaming && (
        <RenameGroupSheet chat={chat} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
