// In matching order: Edge's user agent also names Chrome, and Chrome's also names Safari.
const BROWSERS = [
  { token: 'Edg/', name: 'Edge' },
  { token: 'OPR/', name: 'Opera' },
  { token: 'Firefox/', name: 'Firefox' },
  { token: 'Chrome/', name: 'Chrome' },
  { token: 'Safari/', name: 'Safari' },
];

const OPERATING_SYSTEMS = [
  { token: 'Windows', name: 'Windows' },
  { token: 'Macintosh', name: 'macOS' },
  { token: 'CrOS', name: 'ChromeOS' },
  { token: 'Android', name: 'Android' },
  { token: 'Linux', name: 'Linux' },
];

/** Returns a device name such as "Chrome (Windows)". */
export function getBrowserName(userAgent: string): string {
  const browser = BROWSERS.find(({ token }) => userAgent.includes(token));
  const system = OPERATING_SYSTEMS.find(({ token }) =>
    userAgent.includes(token),
  );

  const browserName = browser?.name ?? 'Web';
  return system ? `${browserName} (${system.name})` : browserName;
}
