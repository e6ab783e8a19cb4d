import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without the binary, the decoder would download it.
const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({
  overrides: { wasmBinary: Uint8Array.from(readFileSync(wasmPath)).buffer },
});

/** Decodes the QR code from a screenshot of `element`. */
export async function readQrCode(element: Locator): Promise<string> {
  const screenshot = await element.screenshot();
  const [barcode] = await readBarcodes(screenshot, { formats: ['QRCode'] });
  if (!barcode) {
    throw new Error(`The screenshot of ${element} shows no readable QR code`);
  }

  return barcode.text;
}

/** Presents `text` to the open scanner of a browser phone. */
export async function scanQrCode(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'QR code text' }).fill(text);
}
