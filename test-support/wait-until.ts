const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 10_000;

/** Resolves once `condition` holds. For tests without a rendered tree; it needs real timers. */
export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;

  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms: ${condition}`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
