import type { Bytes } from './encoding';

const BLOCK_LENGTH_BYTES = 128;
const PADDING_MARKER = 0x80;

/** Hides the exact length: appends 0x80, then zeros up to a multiple of 128 bytes. */
export function addPadding(content: Bytes): Bytes {
  const blockCount = Math.floor(content.length / BLOCK_LENGTH_BYTES) + 1;
  const padded = new Uint8Array(blockCount * BLOCK_LENGTH_BYTES);

  padded.set(content);
  padded[content.length] = PADDING_MARKER;
  return padded;
}

export function removePadding(padded: Bytes): Bytes {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0) {
    markerIndex -= 1;
  }

  if (padded[markerIndex] !== PADDING_MARKER) {
    throw new Error('Padded content does not end with 0x80 and zeros');
  }
  return padded.slice(0, markerIndex);
}
