import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/common/discard-guard';
import { FormField } from '@/components/common/form-field';
import { FormScreen } from '@/components/common/form-screen';
import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { ProfilePhotoEditor } from '@/components/modules/friends/profile-photo-editor';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useProfileForm } from '@/hooks/account/use-profile-form';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import type { CurrentUser } from '@/services/account/current-user';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const header = <Header title={t('account.editProfile')} />;

  if (currentUser.data) {
    return <ProfileForm header={header} user={currentUser.data} />;
  }

  return (
    <Screen header={header}>
      <QueryState query={currentUser} skeleton={<ListSkeleton rowCount={2} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

interface ProfileFormProps {
  header: ReactElement;
  user: CurrentUser;
}

function ProfileForm({ header, user }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { formik, error, submit, getFieldProps, hasUnsavedChanges } =
    useProfileForm(user);

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={header}
        submitLabel={t('common.save')}
        submitting={formik.isSubmitting}
        error={error}
        onSubmit={submit}
      >
        <View style={styles.identity}>
          <ProfilePhotoEditor user={user} />
          <Text color="textSecondary">@{user.username}</Text>
        </View>
        <FormField
          {...getFieldProps('displayName')}
          label={t('auth.fields.displayName')}
          hint={t('account.displayNameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
      </FormScreen>
      <DiscardGuard enabled={hasUnsavedChanges} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm },
});
