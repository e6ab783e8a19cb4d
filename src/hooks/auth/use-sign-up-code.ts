import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useCountdown } from '@/hooks/use-countdown';
import { getErrorMessage } from '@/i18n/error-message';
import { CODE_LENGTH } from '@/schema/account';
import { ApiError, hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { getTakenField } from './use-sign-up-form';

interface SignUpCode {
  code: string;
  /** Submits as soon as `code` is complete. */
  changeCode: (code: string) => void;
  submit: () => void;
  resend: () => void;
  error: string | undefined;
  /** Defined while the server refuses further attempts. */
  waitMessage: string | undefined;
  isSubmitting: boolean;
  isResending: boolean;
  resendAfterSeconds: number;
}

/** The state of one code step of the sign-up. */
export function useSignUpCode(
  { signupId, resendAfterSeconds }: Schemas['SignupProgress'],
  verifyCode: (code: string) => Promise<unknown>,
): SignUpCode {
  const { t } = useTranslation();
  const { publicApi, platform } = useAppServices();
  const navigation = useAppNavigation();
  const resendCountdown = useCountdown(resendAfterSeconds);
  const waitCountdown = useCountdown();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [waitMessage, setWaitMessage] = useState<string>();
  const [request, setRequest] = useState<'verify' | 'resend' | null>(null);
  const isWaiting = waitCountdown.remainingSeconds > 0;

  function handleFailure(failure: unknown): void {
    if (hasErrorCode(failure, 'signup_expired') || getTakenField(failure)) {
      showErrorToast(failure);
      navigation.popTo('SignUp');
    } else if (failure instanceof ApiError && failure.retryAfterSeconds) {
      setWaitMessage(getErrorMessage(failure));
      waitCountdown.restart(failure.retryAfterSeconds);
    } else {
      setError(getErrorMessage(failure));
    }
  }

  async function submitCode(submittedCode: string): Promise<void> {
    if (request !== null || isWaiting) {
      return;
    }
    if (submittedCode.length < CODE_LENGTH) {
      setError(t('auth.validation.code'));
      return;
    }

    setError(undefined);
    setRequest('verify');
    try {
      await verifyCode(submittedCode);
      platform.haptics.play('success');
    } catch (failure) {
      platform.haptics.play('error');
      if (hasErrorCode(failure, 'invalid_code')) {
        setCode('');
      }
      handleFailure(failure);
    } finally {
      setRequest(null);
    }
  }

  async function resendCode(): Promise<void> {
    setError(undefined);
    setRequest('resend');
    try {
      const progress = await unwrapResponse(
        publicApi.POST('/auth/resend-code', { body: { signupId } }),
      );
      setCode('');
      resendCountdown.restart(progress.resendAfterSeconds);
      showToast(t('auth.code.resent'));
    } catch (failure) {
      handleFailure(failure);
    } finally {
      setRequest(null);
    }
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setError(undefined);

    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      void submitCode(nextCode);
    }
  }

  return {
    code,
    changeCode,
    submit: () => void submitCode(code),
    resend: () => void resendCode(),
    error,
    waitMessage: isWaiting ? waitMessage : undefined,
    isSubmitting: request === 'verify',
    isResending: request === 'resend',
    resendAfterSeconds: Math.max(
      resendCountdown.remainingSeconds,
      waitCountdown.remainingSeconds,
    ),
  };
}
