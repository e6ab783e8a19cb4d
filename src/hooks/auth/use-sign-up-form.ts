import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useApiForm, type ApiForm } from '@/hooks/use-api-form';
import { getLanguage } from '@/i18n/i18n';
import { signUpSchema } from '@/schema/account';
import { ApiError } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';

const initialValues = {
  displayName: '',
  username: '',
  phone: '',
  email: '',
  password: '',
};

type SignUpValues = typeof initialValues;

const UNIQUE_FIELDS = ['username', 'phone', 'email'] as const;

/** Returns the field whose value belongs to another account, if that is the error. */
export function getTakenField(
  error: unknown,
): (typeof UNIQUE_FIELDS)[number] | undefined {
  return UNIQUE_FIELDS.find(
    (field) => error instanceof ApiError && error.code === `${field}_taken`,
  );
}

export function useSignUpForm(): ApiForm<SignUpValues> {
  const { publicApi } = useAppServices();
  const navigation = useAppNavigation();

  async function startSignUp(values: SignUpValues): Promise<void> {
    const { displayName, ...details } = signUpSchema.cast(values);
    const body = {
      ...details,
      displayName: displayName || undefined,
      locale: getLanguage(),
    };
    const progress = await unwrapResponse(
      publicApi.POST('/auth/signup', { body }),
    );

    navigation.navigate('VerifyPhone', progress);
  }

  return useApiForm({
    initialValues,
    validationSchema: signUpSchema,
    onSubmit: startSignUp,
    getErrorField: getTakenField,
  });
}
