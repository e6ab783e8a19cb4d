import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/common/form-screen';
import { FieldMessage } from '@/components/ui/field-message';
import { Link } from '@/components/ui/link';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useSignUpCode } from '@/hooks/auth/use-sign-up-code';
import { formatDuration } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';
import { formatPhoneNumber } from '@/utils/phone-number';

import { CodeInput } from './code-input';
import { SignUpHeader } from './sign-up-header';

interface Props {
  step: 'phone' | 'email';
  progress: Schemas['SignupProgress'];
  verifyCode: (code: string) => Promise<unknown>;
}

export function SignUpCodeForm({
  step,
  progress,
  verifyCode,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useSignUpCode(progress, verifyCode);
  const destination =
    step === 'phone' ? formatPhoneNumber(progress.phone) : progress.email;

  return (
    <FormScreen
      header={<SignUpHeader step={step} />}
      title={t(`auth.code.${step}Title`)}
      description={t('auth.code.sentTo')}
      submitLabel={t('common.continue')}
      submitting={form.isSubmitting}
      submitDisabled={form.waitMessage !== undefined}
      error={form.waitMessage}
      onSubmit={form.submit}
    >
      <View style={styles.destination}>
        <Text variant="label" style={styles.address}>
          {destination}
        </Text>
        <Link
          label={t('auth.code.change')}
          onPress={() => navigation.popTo('SignUp')}
        />
      </View>
      <CodeInput
        value={form.code}
        invalid={form.error !== undefined}
        onChange={form.changeCode}
        onSubmit={form.submit}
      />
      <FieldMessage error={form.error} />
      {form.resendAfterSeconds > 0 ? (
        <Text variant="small" color="textSecondary">
          {t('auth.code.resendIn', {
            time: formatDuration(form.resendAfterSeconds),
          })}
        </Text>
      ) : (
        <Link
          label={t('auth.code.resend')}
          disabled={form.isResending || form.isSubmitting}
          onPress={form.resend}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // Continues the sentence of the description above it.
    marginTop: -spacing.gutter,
    marginBottom: spacing.sm,
  },
  address: { flexShrink: 1 },
});
