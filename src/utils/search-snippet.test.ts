import { getSearchSnippet } from './search-snippet';

describe('getSearchSnippet', () => {
  it('finds a match that differs in accents and case', () => {
    expect(getSearchSnippet('Oi João, tudo bem?', 'joao')).toEqual({
      before: 'Oi ',
      match: 'João',
      after: ', tudo bem?',
    });
  });

  it('keeps the match aligned after emoji and combining marks', () => {
    const snippet = getSearchSnippet('🎉 cafe\u0301 na praia', 'praia');

    expect(snippet.match).toBe('praia');
  });

  it('cuts a long prefix at a word boundary', () => {
    const snippet = getSearchSnippet(
      'We could take the early bus to Ubatuba',
      'ubatuba',
    );

    expect(snippet.before).toBe('…early bus to ');
  });

  it('returns the whole text when nothing matches', () => {
    expect(getSearchSnippet('Photo', 'beach').after).toBe('Photo');
  });
});
