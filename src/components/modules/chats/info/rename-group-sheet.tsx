import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useUpdateGroup } from '@/hooks/messaging/use-chat-mutations';
import { useApiForm } from '@/hooks/use-api-form';
import { groupSchema } from '@/schema/group';
import type { ChatDetails } from '@/services/messaging/view-models';

interface Props {
  chat: ChatDetails;
  onClose: () => void;
}

export function RenameGroupSheet({ chat, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const updateGroup = useUpdateGroup(chat.id);

  const { formik, error, submit } = useApiForm({
    initialValues: { name: chat.title },
    validationSchema: groupSchema,
    onSubmit: async (values) => {
      const { name } = groupSchema.cast(values);

      if (name !== chat.title) {
        await updateGroup.mutateAsync({ name });
      }

      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={t('chatInfo.group.rename')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          loading={formik.isSubmitting}
          onPress={submit}
        />
      }
    >
      {/* The sheet renders its content one commit late, which would move the cursor of a controlled input. */}
      <TextField
        label={t('chats.group.name')}
        defaultValue={chat.title}
        error={formik.errors.name ?? error}
        returnKeyType="done"
        onChangeText={formik.handleChange('name')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
