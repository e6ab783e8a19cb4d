import { splitTextIntoSegments } from './text-links';

function listUrls(text) {
  return splitTextIntoSegments(text).flatMap(({ url }) => url ?? []);
}

describe('splitTextIntoSegments', () => {
  it('leaves trailing punctuation outside a link', () => {
    expect(splitTextIntoSegments('See https://example.com/a?b=1.')).toEqual([
      { text: 'See ', url: null },
      { text: 'https://example.com/a?b=1', url: 'https://example.com/a?b=1' },
      { text: '.', url: null },
    ]);
  });

  it('links a bare domain over HTTPS', () => {
    expect(listUrls('olha example.com.br/casa')).toEqual([
      'https://example.com.br/casa',
    ]);
  });

  it('links an email address', () => {
    expect(listUrls('ana@example.com')).toEqual(['mailto:ana@example.com']);
  });

  it('does not link an amount', () => {
    expect(listUrls('R$ 1.234,56 ou 19.99')).toEqual([]);
  });

  it.each(['file:///etc/hosts', 'javascript:alert(1)'])(
    'does not link %s',
    (text) => {
      expect(listUrls(text)).toEqual([]);
    },
  );
});
