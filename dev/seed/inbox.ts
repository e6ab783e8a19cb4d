const CODE_PATTERN = /\b\d{6}\b/;
const CODE_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/** What the dev server's fake providers captured, oldest first. */
export interface Inbox {
  sms: { to: string; text: string }[];
  emails: { to: string; subject: string; text: string }[];
  pushes: { token: string; title: string; body: string; data: unknown }[];
}

export async function readInbox(apiUrl: string): Promise<Inbox> {
  const response = await fetch(`${apiUrl}/dev/inbox.json`);

  return response.json();
}

/** Returns the newest code sent to `recipient`, an E.164 phone number or an email address. */
export async function waitForCode(
  apiUrl: string,
  recipient: string,
): Promise<string> {
  const deadlineMs = Date.now() + CODE_TIMEOUT_MS;

  while (Date.now() < deadlineMs) {
    const { sms, emails } = await readInbox(apiUrl);
    const message = [...sms, ...emails].findLast(({ to }) => to === recipient);
    const code = message?.text.match(CODE_PATTERN)?.[0];

    if (code) {
      return code;
    }

    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }

  throw new Error(`No code for ${recipient} within ${CODE_TIMEOUT_MS} ms`);
}
