import { LINK_CODE } from '@test/builders/devices';

import { formatLinkCode, LinkCodeError, parseLinkCode } from './link-code';

const TEXT = formatLinkCode(LINK_CODE);

it('parses a formatted code, also with surrounding whitespace', () => {
  expect(parseLinkCode(` ${TEXT}\n`)).toEqual(LINK_CODE);
});

it.each([
  ['an empty text', ''],
  ['a URL', 'https://example.com'],
  ['a truncated code', TEXT.slice(0, -4)],
  ['a code with an extra field', `${TEXT}:extra`],
  ['another version', TEXT.replace(':1:', ':2:')],
  ['a malformed id', TEXT.replace(LINK_CODE.linkId, 'not-a-uuid')],
])('rejects %s', (_description, text) => {
  expect(() => parseLinkCode(text)).toThrow(LinkCodeError);
});
