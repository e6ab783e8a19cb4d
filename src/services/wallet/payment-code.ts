const URL_PREFIX = 'ciranda://pay/';
const USERNAME_PATTERN = /^[\w.]+$/;

/** Returns the text of a user's QR code: a deep link, so that the system camera also opens it. */
export function createPaymentCode(username: string): string {
  return URL_PREFIX + username;
}

/** Returns the username in a scanned code, or null for any other code. */
export function parsePaymentCode(text: string): string | null {
  const username = text.slice(URL_PREFIX.length);

  return text.startsWith(URL_PREFIX) && USERNAME_PATTERN.test(username)
    ? username
    : null;
}
