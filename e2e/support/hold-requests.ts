import type { Page } from '@playwright/test';

/** Keeps matching requests pending. The returned function makes them, and later ones, fail. */
export async function holdRequests(
  page: Page,
  urlPattern: string,
): Promise<() => void> {
  let failRequests = (): void => undefined;
  const failure = new Promise<void>((resolve) => {
    failRequests = resolve;
  });

  await page.route(urlPattern, (route) => failure.then(() => route.abort()));

  return failRequests;
}
