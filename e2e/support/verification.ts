import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { SAMPLE_DOCUMENT_PATHS } from '../../dev/seed/verification';
import { pressButton } from './auth';
import { expect } from './fixtures';

const SOURCE_KEYS = {
  residence: 'verification.choosePdf',
  id: 'media.picker.library',
} as const;

/** Answers the step's camera or file dialog with a sample, and waits for its preview. */
export async function addDocument(
  page: Page,
  t: TFunction,
  kind: keyof typeof SAMPLE_DOCUMENT_PATHS,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t(`verification.steps.${kind}.add`));
  if (kind !== 'selfie') {
    await page.getByRole('button', { name: t(SOURCE_KEYS[kind]) }).click();
  }
  await (await fileChooser).setFiles(SAMPLE_DOCUMENT_PATHS[kind]);

  await expect(
    page.getByText(t(`verification.steps.${kind}.previewTitle`)),
  ).toBeVisible();
}
