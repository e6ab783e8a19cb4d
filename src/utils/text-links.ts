import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** The link target, or null for plain text. */
  url: string | null;
}

/** Other schemes (`file:`, `ftp:`) can open local content, so they stay plain text. */
const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;

/** Splits `text` into links and plain text. The segments concatenate to `text`. */
export function splitTextIntoSegments(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    const isLink = token.isLink && ALLOWED_URL_PATTERN.test(url);

    return { text: token.toString(), url: isLink ? url : null };
  });
}
