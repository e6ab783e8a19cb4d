const DEFAULT_API_PORT = '3000';

/** `npm run dev` runs the server on the host that serves the app's code. */
export function getDevApiUrl(hostname: string): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT;

  return `http://${hostname}:${port}`;
}
