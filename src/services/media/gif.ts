import type { Bytes } from '@/crypto/encoding';
import type { ImageSize } from '@/utils/image-size';

// Offsets and labels are those of the GIF89a specification.
const SIGNATURE = 'GIF8';
const HEADER_LENGTH = 13;
const IMAGE_DESCRIPTOR_LENGTH = 10;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const LOOP_EXTENSION_PREFIX = '\x21\xff\x0bNETSCAPE2.0';

export const GIF_SIGNATURE_LENGTH = SIGNATURE.length;

function hasPrefix(bytes: Bytes, prefix: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, prefix.length)) === prefix;
}

function createDataView(bytes: Bytes): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getColorTableLength(packedFields: number): number {
  const hasColorTable = (packedFields & 0x80) !== 0;

  return hasColorTable ? 3 * 2 ** ((packedFields & 0x07) + 1) : 0;
}

function findSubBlocksEnd(view: DataView, startOffset: number): number {
  let offset = startOffset;
  while (view.getUint8(offset) !== 0) {
    offset += view.getUint8(offset) + 1;
  }

  return offset + 1;
}

function findBlockEnd(view: DataView, offset: number): number {
  const blockType = view.getUint8(offset);
  if (blockType === EXTENSION_INTRODUCER) {
    return findSubBlocksEnd(view, offset + 2);
  }
  if (blockType !== IMAGE_SEPARATOR) {
    throw new Error(`Unknown GIF block type ${blockType} at offset ${offset}`);
  }

  const descriptorEnd = offset + IMAGE_DESCRIPTOR_LENGTH;
  const codeSizeOffset =
    descriptorEnd + getColorTableLength(view.getUint8(descriptorEnd - 1));

  return findSubBlocksEnd(view, codeSizeOffset + 1);
}

function isAnimationBlock(block: Bytes): boolean {
  return (
    block[0] === IMAGE_SEPARATOR ||
    block[1] === GRAPHIC_CONTROL_LABEL ||
    hasPrefix(block, LOOP_EXTENSION_PREFIX)
  );
}

export function hasGifSignature(bytes: Bytes): boolean {
  return hasPrefix(bytes, SIGNATURE);
}

export function readGifSize(gif: Bytes): ImageSize {
  const view = createDataView(gif);

  return { width: view.getUint16(6, true), height: view.getUint16(8, true) };
}

/**
 * Copies the frames, their timing and the loop count. It drops comments and
 * XMP, which can hold a location, and throws if `gif` is malformed.
 */
export function stripGifMetadata(gif: Bytes): Bytes {
  const view = createDataView(gif);
  const output = new Uint8Array(gif.length + 1);

  let offset = HEADER_LENGTH + getColorTableLength(view.getUint8(10));
  output.set(gif.subarray(0, offset));
  let outputLength = offset;

  while (offset < gif.length && gif[offset] !== TRAILER) {
    const block = gif.subarray(offset, findBlockEnd(view, offset));
    if (isAnimationBlock(block)) {
      output.set(block, outputLength);
      outputLength += block.length;
    }
    offset += block.length;
  }

  output[outputLength] = TRAILER;

  return output.slice(0, outputLength + 1);
}
