import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton, pressSheetButton } from './auth';
import { readQrCode, scanQrCode } from './qr-code';

export function getLinkCode(desktopPage: Page, t: TFunction): Locator {
  return desktopPage.getByRole('img', { name: t('desktop.link.codeLabel') });
}

/** Starts on the phone's Devices screen, and scans what the desktop is showing. */
export async function scanDesktop(
  phonePage: Page,
  desktopPage: Page,
  t: TFunction,
): Promise<string> {
  await pressButton(phonePage, t('devices.link.title'));
  const code = await readQrCode(getLinkCode(desktopPage, t));
  await scanQrCode(phonePage, code);

  return code;
}

export function confirmLink(phonePage: Page, t: TFunction): Promise<void> {
  return pressSheetButton(phonePage, t('devices.link.confirm'));
}
