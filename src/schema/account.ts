import { object, string } from 'yup';

import { i18n } from '@/i18n/i18n';
import { normalizePhoneNumber } from '@/utils/phone-number';

export const CODE_LENGTH = 6;

const MAX_DISPLAY_NAME_LENGTH = 50;
const MAX_EMAIL_LENGTH = 254;
const USERNAME_LENGTH = { min: 3, max: 30 };
const PASSWORD_LENGTH = { min: 8, max: 128 };

function getTooLongMessage({ max }: { max: number }): string {
  return i18n.t('auth.validation.tooLong', { max });
}

function getUsernameLengthMessage(): string {
  return i18n.t('auth.validation.usernameLength', USERNAME_LENGTH);
}

function getPasswordTooShortMessage(): string {
  return i18n.t('auth.validation.passwordTooShort', PASSWORD_LENGTH);
}

function getEmailMessage(): string {
  return i18n.t('auth.validation.email');
}

const displayNameSchema = string()
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, getTooLongMessage);

const usernameSchema = string()
  .trim()
  .lowercase()
  .transform((text: string) => text.replace(/^@/, ''))
  .required(getUsernameLengthMessage)
  .min(USERNAME_LENGTH.min, getUsernameLengthMessage)
  .max(USERNAME_LENGTH.max, getUsernameLengthMessage)
  .matches(/^[a-z0-9_.]*$/, () => i18n.t('auth.validation.usernameCharacters'));

// Casts to E.164. An invalid number casts to the empty string, which `required` rejects.
const phoneSchema = string()
  .transform((text: string) => normalizePhoneNumber(text) ?? '')
  .required(() => i18n.t('auth.validation.phone'));

// Yup's `email` accepts a domain without a dot, which is a typing error here.
const emailSchema = string()
  .trim()
  .lowercase()
  .required(getEmailMessage)
  .email(getEmailMessage)
  .matches(/@.+\..+/, getEmailMessage)
  .max(MAX_EMAIL_LENGTH, getTooLongMessage);

const newPasswordSchema = string()
  .required(getPasswordTooShortMessage)
  .min(PASSWORD_LENGTH.min, getPasswordTooShortMessage)
  .max(PASSWORD_LENGTH.max, getTooLongMessage)
  .matches(/\p{L}/u, () => i18n.t('auth.validation.passwordLetter'))
  .matches(/\d/, () => i18n.t('auth.validation.passwordDigit'));

const currentPasswordSchema = string().required(() =>
  i18n.t('auth.validation.passwordRequired'),
);

function normalizeIdentifier(text: string): string {
  return emailSchema.isValidSync(text)
    ? emailSchema.cast(text)
    : (normalizePhoneNumber(text) ?? '');
}

export const signUpSchema = object({
  displayName: displayNameSchema,
  username: usernameSchema,
  phone: phoneSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = object({
  identifier: string()
    .transform(normalizeIdentifier)
    .required(() => i18n.t('auth.validation.identifier')),
  password: currentPasswordSchema,
});

export const forgotPasswordSchema = object({ email: emailSchema });

export const resetPasswordSchema = object({ password: newPasswordSchema });

export const changePasswordSchema = object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

export const deleteAccountSchema = object({ password: currentPasswordSchema });

export const profileSchema = object({
  displayName: displayNameSchema.required(() =>
    i18n.t('auth.validation.displayNameRequired'),
  ),
});
