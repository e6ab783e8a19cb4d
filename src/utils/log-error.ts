/** Records the failure of background work that has no screen to report it on. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
