import { isShortEmojiText } from './emoji';

describe('isShortEmojiText', () => {
  it.each(['❤️', '👍🏽', '🇧🇷', '👨‍👩‍👧', '🎉 🎉 🎉'])('accepts %s', (text) => {
    expect(isShortEmojiText(text)).toBe(true);
  });

  it.each(['', '123', 'oi 👋', '🎉🎉🎉🎉'])('rejects "%s"', (text) => {
    expect(isShortEmojiText(text)).toBe(false);
  });
});
