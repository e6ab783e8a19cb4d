import type { ReactElement } from 'react';

import { SignUpCodeForm } from '@/components/modules/auth/sign-up-code-form';
import { useAppServices } from '@/hooks/app/use-app-services';
import type { ScreenProps } from '@/navigation/routes';

export function VerifyEmailScreen({
  route,
}: ScreenProps<'VerifyEmail'>): ReactElement {
  const { session } = useAppServices();
  const { signupId } = route.params;

  return (
    <SignUpCodeForm
      step="email"
      progress={route.params}
      verifyCode={(code) => session.completeSignUp({ signupId, code })}
    />
  );
}
