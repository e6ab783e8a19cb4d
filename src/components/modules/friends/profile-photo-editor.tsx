import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { MediaSourceSheet } from '@/components/modules/media/media-source-sheet';
import type { SheetAction } from '@/components/ui/action-sheet';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { radii } from '@/config/theme';
import { useProfilePhotoMutation } from '@/hooks/friends/use-profile-photo';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { CurrentUser } from '@/services/account/current-user';

const AVATAR_SIZE = 112;

interface Props {
  user: CurrentUser;
}

/** The user's own avatar. A new photo is saved as soon as it is picked. */
export function ProfilePhotoEditor({ user }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate: setPhoto, isPending } = useProfilePhotoMutation();

  const removeAction: SheetAction = {
    label: t('friends.photo.remove'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => setPhoto(null),
  };

  return (
    <>
      <Pressable
        aria-label={t('friends.photo.change')}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Avatar
          id={user.id}
          name={user.displayName}
          photoUrl={user.avatarUrl}
          size={AVATAR_SIZE}
        />
        {isPending && (
          <ActivityIndicator color={colors.onPrimary} style={styles.progress} />
        )}
        <View style={styles.badge}>
          <IconCircle icon="camera" tone="primary" size={36} filled />
        </View>
      </Pressable>
      <MediaSourceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={([photo]) => photo && setPhoto(photo)}
        title={t('friends.photo.title')}
        extraActions={user.avatarUrl ? [removeAction] : []}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: 'center' },
  progress: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
