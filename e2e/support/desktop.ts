import { readFileSync } from 'node:fs';

import type { BrowserContext, Page } from '@playwright/test';

import type { Schemas } from '@/services/api/types';
import {
  approveLink,
  transferMessageKeys,
} from '@/services/devices/link-approval';

import type { TestUser } from '../../dev/seed/test-user';

export interface DesktopOptions {
  /** A path below `/app/`, such as `chats`. */
  path?: string;
  /** The default is true. */
  transferHistory?: boolean;
  width?: number;
  permissions?: string[];
}

export interface Desktop {
  page: Page;
  openPath: (path: string) => Promise<void>;
  restart: () => Promise<void>;
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
}

export async function createDesktop(
  context: BrowserContext,
  origin: string,
): Promise<Desktop> {
  const page = await context.newPage();

  return {
    page,
    async openPath(path) {
      await page.goto(`${origin}/app/${path}`);
    },
    async restart() {
      await page.reload();
    },
    goOffline: () => context.setOffline(true),
    goOnline: () => context.setOffline(false),
  };
}

/** Opens the link screen and approves it as `user`'s phone, without a scanner. */
export async function linkDesktop(
  { page, openPath }: Desktop,
  { account }: TestUser,
  { path, transferHistory = true }: DesktopOptions,
): Promise<void> {
  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) =>
        candidate.url().endsWith('/device-links') && candidate.status() === 201,
    ),
    openPath('link'),
  ]);
  const link: Schemas['DeviceLink'] = await response.json();
  const { encryptionPublicKey, signingPublicKey }: Schemas['NewDevice'] =
    response.request().postDataJSON();

  const code = {
    linkId: link.id,
    keys: { encryptionPublicKey, signingPublicKey },
  };
  const device = await approveLink(account.api, code, transferHistory);
  if (transferHistory) {
    await transferMessageKeys(account, {
      deviceId: device.id,
      encryptionPublicKey,
    });
  }

  await page.waitForURL('**/app/chats');
  if (path) {
    await openPath(path);
  }
}

/** Pastes or drops files on the page. `dragenter` only starts a drag. */
export async function dispatchFiles(
  page: Page,
  eventName: 'paste' | 'drop' | 'dragenter',
  files: { path: string; type: string }[],
): Promise<void> {
  const contents = files.map(({ path, type }) => ({
    type,
    bytes: [...readFileSync(path)],
  }));

  await page.evaluate(
    ({ eventName, contents }) => {
      const transfer = new DataTransfer();
      for (const { bytes, type } of contents) {
        transfer.items.add(new File([new Uint8Array(bytes)], 'file', { type }));
      }

      document.body.dispatchEvent(
        eventName === 'paste'
          ? new ClipboardEvent(eventName, { clipboardData: transfer })
          : new DragEvent(eventName, { dataTransfer: transfer }),
      );
    },
    { eventName, contents },
  );
}
