import type { TestLoginId } from './test-logins/test-logins';

/** The localStorage key of the API address that a test gives to the dev app. */
export const API_URL_KEY = 'dev:api-url';

/** The localStorage key of a `PresetSession`, which the dev app adopts once. */
export const SESSION_KEY = 'dev:session';

export interface PresetSession {
  loginId: TestLoginId;
  token: string;
  userId: string;
  deviceId: string;
}

/** When this localStorage key is set, the dev app shows only the product's screens. */
export const HIDE_DEV_BAR_KEY = 'dev:hide-dev-bar';
