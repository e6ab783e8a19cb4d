import type { Links } from '../links';

export const webLinks: Links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  // A page cannot open the browser's site settings.
  openSettings: async () => undefined,
  // React Navigation reads the address bar and the history itself.
  getInitialUrl: async () => null,
  onUrl: () => () => undefined,
};
