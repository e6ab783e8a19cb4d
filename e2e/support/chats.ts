import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  getSeedPhotoPath,
  type SeedPhotoName,
} from '../../dev/seed/seed-photos';
import { fillField, pressButton, pressSheetButton } from './auth';

const LONG_PRESS_DURATION_MS = 700;

/** Returns a timeline row that contains `text`. Recycled rows are in no particular order. */
export function getMessage(page: Page, text: string): Locator {
  return page.getByRole('listitem').filter({ hasText: text }).last();
}

export async function openChat(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).first().click();
}

export async function sendMessage(
  page: Page,
  t: TFunction,
  text: string,
): Promise<void> {
  await fillField(page, t('conversation.composer.message'), text);
  await pressButton(page, t('conversation.composer.send'));
}

export async function expectStatus(
  message: Locator,
  status: string,
): Promise<void> {
  const name = new RegExp(`, ${status}$`);

  await expect(message.getByRole('button', { name })).toBeVisible();
}

/** Holds the pointer down on `target` until a sheet opens. */
export async function openActions(target: Locator): Promise<void> {
  await target.click({ delay: LONG_PRESS_DURATION_MS });
  await expect(target.page().getByRole('dialog')).toBeVisible();
}

export async function openMessageActions(
  page: Page,
  text: string,
): Promise<void> {
  await openActions(getMessage(page, text).getByText(text).last());
}

/** Starts with the media source sheet open. */
export async function choosePhotos(
  page: Page,
  t: TFunction,
  photoNames: SeedPhotoName[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');

  await pressSheetButton(page, t('media.picker.library'));
  await (await fileChooser).setFiles(photoNames.map(getSeedPhotoPath));
}

export async function scrollTimeline(
  page: Page,
  deltaY: number,
): Promise<void> {
  await page.getByRole('list').hover();
  await page.mouse.wheel(0, deltaY);
}
