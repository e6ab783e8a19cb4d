import { foldText } from './fold-text';

/** How many characters are kept before the match, so that it fits on one line. */
const MAX_PREFIX_LENGTH = 14;

export interface SearchSnippet {
  before: string;
  match: string;
  after: string;
}

/** Splits `text` around the first word of `query`, ignoring accents and case. */
export function getSearchSnippet(text: string, query: string): SearchSnippet {
  const [word = ''] = foldText(query).trim().split(/\s+/);
  const characters = [...text.replace(/\s+/g, ' ')];
  // Folding changes the length of some characters, so each folded unit records its source.
  const foldedCharacters = characters.map(foldText);
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    folded.split('').map(() => index),
  );
  const foldedStart = foldedCharacters.join('').indexOf(word);
  const start = sourceIndexes[foldedStart];

  if (start === undefined) {
    return { before: '', match: '', after: characters.join('') };
  }

  const end = sourceIndexes[foldedStart + word.length] ?? characters.length;
  const prefixStart = Math.max(0, start - MAX_PREFIX_LENGTH);
  const prefix = characters.slice(prefixStart, start).join('');

  return {
    before: prefixStart > 0 ? `…${prefix.replace(/^\S* /, '')}` : prefix,
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}
