import type { ReactElement } from 'react';

import { SignUpCodeForm } from '@/components/modules/auth/sign-up-code-form';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useAppServices } from '@/hooks/app/use-app-services';
import type { ScreenProps } from '@/navigation/routes';
import { unwrapResponse } from '@/services/api/client';

export function VerifyPhoneScreen({
  route,
}: ScreenProps<'VerifyPhone'>): ReactElement {
  const { publicApi } = useAppServices();
  const navigation = useAppNavigation();

  async function verifyCode(code: string): Promise<void> {
    const body = { signupId: route.params.signupId, code };
    const progress = await unwrapResponse(
      publicApi.POST('/auth/verify-phone', { body }),
    );

    navigation.replace('VerifyEmail', progress);
  }

  return (
    <SignUpCodeForm
      step="phone"
      progress={route.params}
      verifyCode={verifyCode}
    />
  );
}
