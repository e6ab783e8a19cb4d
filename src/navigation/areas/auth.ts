import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { ForgotPasswordScreen } from '@/screens/auth/forgot-password-screen';
import { ResetPasswordScreen } from '@/screens/auth/reset-password-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { SignUpScreen } from '@/screens/auth/sign-up-screen';
import { VerifyEmailScreen } from '@/screens/auth/verify-email-screen';
import { VerifyPhoneScreen } from '@/screens/auth/verify-phone-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';
import type { Schemas } from '@/services/api/types';

export type AuthRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  VerifyPhone: Schemas['SignupProgress'];
  VerifyEmail: Schemas['SignupProgress'];
  SignIn: undefined;
  ForgotPassword: { email?: string } | undefined;
};

export const authScreens = {
  Welcome: { screen: WelcomeScreen, linking: 'welcome' },
  SignUp: { screen: SignUpScreen },
  VerifyPhone: { screen: VerifyPhoneScreen },
  VerifyEmail: { screen: VerifyEmailScreen },
  SignIn: { screen: SignInScreen },
  ForgotPassword: { screen: ForgotPasswordScreen },
} satisfies ScreenDefinitions<AuthRoutes>;

export type PasswordResetRoutes = {
  ResetPassword: { token?: string } | undefined;
};

/** An emailed link opens these whether or not the device is signed in. */
export const passwordResetScreens = {
  ResetPassword: {
    screen: ResetPasswordScreen,
    linking: 'reset-password',
    getId: ({ params }) => params?.token ?? '',
  },
} satisfies ScreenDefinitions<PasswordResetRoutes>;
