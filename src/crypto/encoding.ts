import { fromByteArray, toByteArray } from 'base64-js';

/** A byte array that WebCrypto accepts: one that is not backed by shared memory. */
export type Bytes = Uint8Array<ArrayBuffer>;

export function encodeBase64(bytes: Bytes | ArrayBuffer): string {
  return fromByteArray(new Uint8Array(bytes));
}

export function decodeBase64(text: string): Bytes {
  return new Uint8Array(toByteArray(text));
}

export function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function decodeUtf8(bytes: Bytes): string {
  return new TextDecoder().decode(bytes);
}

export function concatBytes(...parts: Bytes[]): Bytes {
  const totalLength = parts.reduce((sum, part) => sum + part.length, 0);
  const result = new Uint8Array(totalLength);

  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
