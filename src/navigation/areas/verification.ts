import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { VerifyIdentityScreen } from '@/screens/verification/verify-identity-screen';

export type VerificationRoutes = {
  /** `isResumed` skips the introduction. */
  VerifyIdentity: { isResumed?: boolean } | undefined;
};

export const verificationScreens = {
  VerifyIdentity: { screen: VerifyIdentityScreen, linking: 'me/verification' },
} satisfies ScreenDefinitions<VerificationRoutes>;
