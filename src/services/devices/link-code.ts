import type { DevicePublicKeys } from '@/crypto/device-keys';

// Not a URL: a link that someone sends must never open the approval sheet.
const PREFIX = 'ciranda-link:1';
const ID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const KEY_PATTERN = '[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=';
const CODE_PATTERN = new RegExp(
  `^${PREFIX}:(${ID_PATTERN}):(${KEY_PATTERN}):(${KEY_PATTERN})$`,
);

/** What a desktop's QR code holds. */
export interface LinkCode {
  linkId: string;
  keys: DevicePublicKeys;
}

export class LinkCodeError extends Error {
  readonly code = 'link_invalid';
}

export function formatLinkCode({ linkId, keys }: LinkCode): string {
  return `${PREFIX}:${linkId}:${keys.encryptionPublicKey}:${keys.signingPublicKey}`;
}

export function parseLinkCode(text: string): LinkCode {
  const [, linkId, encryptionPublicKey, signingPublicKey] =
    CODE_PATTERN.exec(text.trim()) ?? [];

  if (!linkId || !encryptionPublicKey || !signingPublicKey) {
    throw new LinkCodeError(`text is not a ${PREFIX} code`);
  }

  return { linkId, keys: { encryptionPublicKey, signingPublicKey } };
}
