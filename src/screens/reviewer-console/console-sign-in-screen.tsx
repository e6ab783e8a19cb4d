import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Logo } from '@/components/common/logo';
import { CredentialFields } from '@/components/modules/auth/credential-fields';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import { useApiForm } from '@/hooks/use-api-form';
import { createStyles } from '@/hooks/use-theme';
import { signInSchema } from '@/schema/account';
import type { Schemas } from '@/services/api/types';

interface Props {
  hasExpired: boolean;
  onSignIn(credentials: Schemas['SigninRequest']): Promise<void>;
}

export function ConsoleSignInScreen({
  hasExpired,
  onSignIn,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formik, error, submit, getFieldProps } = useApiForm({
    initialValues: { identifier: '', password: '' },
    validationSchema: signInSchema,
    onSubmit: (values) => onSignIn(signInSchema.cast(values)),
  });

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.card}>
        <Logo withName />
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {t('review.signIn.title')}
          </Text>
          <Text color="textSecondary">{t('review.signIn.description')}</Text>
        </View>
        {hasExpired && <Banner message={t('errors.unauthorized')} />}
        <FormikProvider value={formik}>
          <CredentialFields getFieldProps={getFieldProps} />
        </FormikProvider>
        {error !== undefined && <Banner tone="danger" message={error} />}
        <Button
          label={t('auth.signIn.submit')}
          loading={formik.isSubmitting}
          onPress={submit}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.surface,
  },
  card: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.gutter,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  heading: { gap: spacing.xs },
}));
