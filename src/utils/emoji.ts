const PICTOGRAPH = String.raw`\p{Extended_Pictographic}[\p{Emoji_Modifier}\uFE0F]?`;
const FLAG = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}`;
const EMOJI = String.raw`${FLAG}|${PICTOGRAPH}(?:\u200D${PICTOGRAPH})*`;
const SHORT_EMOJI_TEXT_PATTERN = new RegExp(`^(?:(?:${EMOJI}) ?){1,3}$`, 'u');

/** Whether `text` consists of one to three emoji. */
export function isShortEmojiText(text: string): boolean {
  return SHORT_EMOJI_TEXT_PATTERN.test(text);
}
