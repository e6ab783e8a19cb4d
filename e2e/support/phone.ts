import type { BrowserContext, Page } from '@playwright/test';

import type { Contact } from '@/platform/contacts';
import type { PermissionName, PermissionStatus } from '@/platform/permissions';

import {
  API_URL_KEY,
  HIDE_DEV_BAR_KEY,
  type PresetSession,
  SESSION_KEY,
} from '../../dev/presets';
import type { TestUser } from '../../dev/seed/test-user';

type PermissionPresets = Partial<Record<PermissionName, PermissionStatus>>;

export interface PhoneOptions {
  /** A deep link path, such as `chats`. */
  path?: string;
  contacts?: Contact[];
  permissions?: PermissionPresets;
  /** What the user answers to each prompt. The default is `granted`. */
  permissionAnswers?: PermissionPresets;
  hasDevBar?: boolean;
}

export interface Phone {
  page: Page;
  openPath: (path: string) => Promise<void>;
  restart: () => Promise<void>;
  goOffline: () => Promise<void>;
  goOnline: () => Promise<void>;
}

/** Returns the localStorage entries that the dev app reads when it starts. */
export function createPhonePresets(
  apiUrl: string,
  user: TestUser | null,
  options: PhoneOptions,
): { name: string; value: string }[] {
  const { contacts = [], permissions = {}, permissionAnswers = {} } = options;
  const presets: Record<string, string> = {
    [API_URL_KEY]: apiUrl,
    'stand-in:contacts': JSON.stringify(contacts),
  };

  for (const [name, status] of Object.entries(permissions)) {
    presets[`stand-in:permission:${name}`] = status;
  }
  for (const [name, status] of Object.entries(permissionAnswers)) {
    presets[`stand-in:permission-answer:${name}`] = status;
  }
  if (!options.hasDevBar) {
    presets[HIDE_DEV_BAR_KEY] = 'true';
  }
  if (user) {
    const { token, userId, deviceId } = user.account;
    const loginId = user.login.id;
    const session: PresetSession = { loginId, token, userId, deviceId };
    presets[SESSION_KEY] = JSON.stringify(session);
  }

  return Object.entries(presets).map(([name, value]) => ({ name, value }));
}

export async function createPhone(
  context: BrowserContext,
  webUrl: string,
): Promise<Phone> {
  const page = await context.newPage();
  const appFilePattern = `${webUrl}/**`;

  return {
    page,
    async openPath(path) {
      await page.goto(`${webUrl}/phone/${path}`);
    },
    async restart() {
      await page.reload();
    },
    async goOffline() {
      // An installed app has its code and assets without a network.
      await context.route(appFilePattern, async (route) => {
        await route.fulfill({ response: await route.fetch() });
      });
      await context.setOffline(true);
    },
    async goOnline() {
      await context.setOffline(false);
      await context.unroute(appFilePattern);
    },
  };
}
