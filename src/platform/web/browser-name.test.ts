import { getBrowserName } from './browser-name';

it.each([
  ['(Windows NT 10.0) Chrome/130.0 Safari/537.36', 'Chrome (Windows)'],
  ['(Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0', 'Edge (Windows)'],
  ['(Macintosh; Intel Mac OS X) Version/18.0 Safari/605.1', 'Safari (macOS)'],
  ['(X11; Linux x86_64) Gecko/20100101 Firefox/132.0', 'Firefox (Linux)'],
  ['', 'Web'],
])('names the user agent "%s" %s', (userAgent, expectedName) => {
  expect(getBrowserName(userAgent)).toBe(expectedName);
});
