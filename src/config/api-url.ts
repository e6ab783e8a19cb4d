/** Returns the server's address, which Expo inlines at build time. */
export function getConfiguredApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  }
  return apiUrl;
}
