import { Image } from 'expo-image';
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/common/discard-guard';
import { FormField } from '@/components/common/form-field';
import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import { UserRow } from '@/components/common/user-row';
import {
  GroupPhotoEditor,
  LARGE_AVATAR_SIZE,
} from '@/components/modules/chats/group-photo-editor';
import { SectionHeading } from '@/components/modules/chats/section-heading';
import { IconCircle } from '@/components/ui/icon-circle';
import { radii, spacing } from '@/config/theme';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { useCreateGroup } from '@/hooks/messaging/use-chat-mutations';
import { useApiForm } from '@/hooks/use-api-form';
import type { ScreenProps } from '@/navigation/routes';
import type { PickedMedia } from '@/platform/media';
import { groupSchema } from '@/schema/group';

/** The second step of a new group: its name and photo. */
export function NewGroupDetailsScreen({
  route: {
    params: { members },
  },
}: ScreenProps<'NewGroupDetails'>): ReactElement {
  const { t } = useTranslation();
  const openChat = useEffectEvent(useOpenChat());
  const { mutateAsync: createGroup, data: conversationId } = useCreateGroup();
  const [photo, setPhoto] = useState<PickedMedia | null>(null);

  const { formik, error, submit, getFieldProps } = useApiForm({
    initialValues: { name: '' },
    validationSchema: groupSchema,
    onSubmit: (values) =>
      createGroup({
        ...groupSchema.cast(values),
        memberIds: members.map(({ id }) => id),
        photo,
      }),
  });

  // Navigates after the render that disables DiscardGuard.
  useEffect(() => {
    if (conversationId) {
      openChat(conversationId);
    }
  }, [conversationId]);

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={<Header title={t('chats.newGroup')} />}
        submitLabel={t('chats.group.create')}
        submitting={formik.isSubmitting}
        error={error}
        onSubmit={submit}
      >
        <GroupPhotoEditor hasPhoto={photo !== null} onChange={setPhoto}>
          {photo ? (
            <Image source={photo.uri} cachePolicy="none" style={styles.photo} />
          ) : (
            <IconCircle icon="people" tone="primary" size={LARGE_AVATAR_SIZE} />
          )}
        </GroupPhotoEditor>
        <FormField label={t('chats.group.name')} {...getFieldProps('name')} />
        <View style={styles.members}>
          <SectionHeading
            title={t('chats.group.selectedCount', { count: members.length })}
          />
          {members.map((user) => (
            <UserRow key={user.id} user={user} />
          ))}
        </View>
      </FormScreen>
      <DiscardGuard enabled={formik.dirty && !conversationId} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: LARGE_AVATAR_SIZE,
    height: LARGE_AVATAR_SIZE,
    borderRadius: radii.pill,
  },
  members: { marginTop: -spacing.sm, marginHorizontal: -spacing.gutter },
});
