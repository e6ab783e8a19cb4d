/** Keyed by error code. A code without an entry shows `unknown`. */
export const errors = {
  unknown: 'Something went wrong on our side. Please try again.',
  network_unavailable:
    "We couldn't connect. Check your internet and try again.",
  timeout: 'That took too long. Check your internet and try again.',
  unauthorized: 'You were signed out. Sign in again to continue.',
  not_found: "This isn't available anymore.",
  invalid_field: "Some of the details aren't valid. Check them and try again.",
  rate_limited: 'That was a lot at once. Try again in {{waitTime}}.',
  too_many_attempts: 'Too many attempts. Try again in {{waitTime}}.',
  username_taken: 'That username is taken. Try another one.',
  phone_taken: 'This phone number already has an account.',
  email_taken: 'This email already has an account.',
  invalid_code: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Send a new one.',
  signup_expired:
    'This sign-up has expired. Check your details to start again.',
  invalid_credentials: "The email, phone or password isn't right.",
  challenge_expired: 'That took a while. Please sign in again.',
  device_limit_reached: 'This account has too many devices. Remove one first.',
  reset_link_expired: 'This link has expired or was already used.',
};
